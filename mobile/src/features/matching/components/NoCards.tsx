import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { space } from "@/constants/tokens";
import { failedWith } from "@/services/api/apiError";
import type { Deck, DeckState } from "@/features/matching/services/deck";

const REASONS = {
  first: {
    title: "You are the first here",
    text: "Nobody else shows on this event yet. Members can now see that someone is going, and you can bring a friend.",
  },
  nobody: {
    title: "Nobody to show yet",
    text: "People appear here once they mark this event, unless they choose to hide. Look again nearer the date.",
  },
  all_seen: {
    title: "You have seen everyone",
    text: "That is everyone here who fits your preferences, for now. If someone likes you back, you will get a match.",
  },
  preferences: {
    title: "Nobody fits your preferences",
    text: "Others are going, but your “Show me” choice or your age range leaves them out.",
  },
} as const;

type Props = {
  deck: Deck & DeckState;
  online: boolean;
  /** The public count holds nobody but the member. */
  first: boolean;
  onShare?: () => void;
  onChangePreferences: () => void;
  /** Where else to look. */
  children: ReactNode;
};

/** Why there is no card: more are on their way, they failed to come, or there are none. */
export function NoCards({ deck, online, first, onShare, onChangePreferences, children }: Props): ReactElement {
  const { emptyReason, error, loading, refill } = deck;
  if (error && failedWith(error, "rate_limited")) {
    return <Blank icon="time-outline" title="That is all for today" text={error.message} />;
  }
  if (!emptyReason) {
    return <NotLoaded query={{ data: undefined, error, isPaused: !online, isFetching: loading, refetch: refill }} />;
  }
  const { title, text } = REASONS[first && emptyReason === "nobody" ? "first" : emptyReason];
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.reason}>
        <Copy role="heading" aria-level={2} variant="heading">
          {title}
        </Copy>
        <Copy tone="muted">{text}</Copy>
        <View style={styles.buttons}>
          {onShare && (
            <Button
              kind={first ? "primary" : "outline"}
              icon="share-outline"
              label="Share"
              style={styles.button}
              onPress={onShare}
            />
          )}
          {emptyReason === "preferences" ? (
            <Button kind="outline" label="Change preferences" style={styles.button} onPress={onChangePreferences} />
          ) : (
            <Button
              kind="outline"
              label="Look again"
              busy={loading}
              disabled={!online}
              style={styles.button}
              onPress={refill}
            />
          )}
        </View>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.section },
  reason: { gap: space.small },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.gap, paddingTop: space.tight },
  button: { flexGrow: 1 },
});
