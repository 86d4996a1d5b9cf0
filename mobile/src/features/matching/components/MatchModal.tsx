import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast } from "@/components/feedback/Toast";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { MeetInPublic } from "@/components/ui/Notice";
import { Overlay } from "@/components/ui/Overlay";
import { Page } from "@/components/ui/Page";
import { Portrait } from "@/components/ui/Portrait";
import { palette, size, space } from "@/constants/tokens";
import { navigationRef } from "@/navigation/linking";
import { useAccount } from "@/features/account/hooks/useAccount";
import { longDate } from "@/features/events/services/eventTimes";
import { useNewMatch } from "@/features/matching/hooks/useNewMatch";
import { withdrawNews } from "@/features/matching/services/matchNews";
import { tellAFriend } from "@/features/matching/services/tellAFriend";

const TITLE = "It's a match";

/** Covers whichever screen is open. */
export function MatchModal(): ReactElement | null {
  const match = useNewMatch();
  const { profile } = useAccount();
  const { top } = useSafeAreaInsets();
  if (!match) return null;
  const { person, event, conversationId } = match;

  const close = (): void => withdrawNews(({ id }) => id === match.id);
  function openChat(): void {
    // Any others are still unseen, and come back when the app is next opened.
    withdrawNews(() => true);
    navigationRef.navigate("Chat", { conversationId });
  }

  const footer = (
    <>
      <Button label="Send message" onPress={openChat} />
      <Button kind="outline" label="Keep browsing" onPress={close} />
    </>
  );
  return (
    <Overlay fades label={TITLE} onEscape={close}>
      <View style={[styles.column, { paddingTop: top }]}>
        <Page footer={footer}>
          <View style={styles.centre}>
            <View role="img" accessible aria-label={`You and ${person.displayName}`} style={styles.pair}>
              <Portrait photo={profile?.photos[0]} size={size.matchPortrait} />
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
            <Button kind="link" {...tellAFriend(match)} />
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
