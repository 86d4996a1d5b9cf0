import type { Match } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast } from "@/components/feedback/Toast";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import type { MenuItem } from "@/components/ui/MenuButton";
import { MeetInPublic } from "@/components/ui/Notice";
import { Overlay } from "@/components/ui/Overlay";
import { Page } from "@/components/ui/Page";
import { Portrait } from "@/components/ui/Portrait";
import { palette, size, space } from "@/constants/tokens";
import { longDate } from "@/features/events/services/eventTimes";

const TITLE = "It's a match";

type Props = { match: Match; ownPhoto?: string; tellAFriend: MenuItem; onWrite: () => void; onClose: () => void };

export function MatchModal({ match: { person, event }, ownPhoto, tellAFriend, onWrite, onClose }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const footer = (
    <>
      <Button label="Send message" onPress={onWrite} />
      <Button kind="outline" label="Keep browsing" onPress={onClose} />
    </>
  );
  return (
    <Overlay fades label={TITLE} onEscape={onClose}>
      <View style={[styles.column, { paddingTop: top }]}>
        <Page footer={footer}>
          <View style={styles.centre}>
            <View role="img" accessible aria-label={`You and ${person.displayName}`} style={styles.pair}>
              <Portrait photo={ownPhoto} size={size.matchPortrait} />
              <Icon name="heart" tone="primary" size={size.chip} />
              <Portrait photo={person.photos[0]} size={size.matchPortrait} />
            </View>
            <Copy role="heading" aria-level={1} variant="title" centered>
              {TITLE}
            </Copy>
            <Copy tone="muted" centered>
              You and <Copy variant="strong">{person.displayName}</Copy> both want to go to{" "}
              <Copy variant="strong">{event.title}</Copy> on {longDate(event)}.
            </Copy>
            <MeetInPublic />
            <Button kind="link" {...tellAFriend} />
          </View>
        </Page>
        {/* The app's own is under this modal. */}
        <Toast />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: size.column, alignSelf: "center", backgroundColor: palette.page },
  centre: { flexGrow: 1, justifyContent: "center", gap: space.page },
  pair: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.tight },
});
