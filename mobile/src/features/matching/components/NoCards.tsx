import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import type { Deck, DeckState } from "@/features/matching/services/deck";

const REASONS = {
  nobody: {
    icon: "people-outline",
    title: "Nobody to show yet",
    text: "People appear here once they mark this event, unless they choose to hide. Look again nearer the date.",
  },
  all_seen: {
    icon: "checkmark-done-outline",
    title: "You have seen everyone",
    text: "That is everyone here who fits your preferences, for now. If someone likes you back, you will get a match.",
  },
  preferences: {
    icon: "options-outline",
    title: "Nobody fits your preferences",
    text: "Others are going, but your “Show me” choice or your age range leaves them out.",
  },
} as const;

type Props = {
  deck: Deck & DeckState;
  online: boolean;
  onChangePreferences: () => void;
  /** Where else to look. */ children: ReactNode;
};

/** Why there is no card: more are on their way, they failed to come, or there are none. */
export function NoCards({ deck, online, onChangePreferences, children }: Props): ReactElement {
  const { emptyReason, error, loading, refill } = deck;
  if (!emptyReason) {
    return <NotLoaded query={{ data: undefined, error, isPaused: !online, isFetching: loading, refetch: refill }} />;
  }
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Blank {...REASONS[emptyReason]}>
        {emptyReason === "preferences" ? (
          <Button kind="outline" label="Change preferences" onPress={onChangePreferences} />
        ) : (
          <Button kind="outline" label="Look again" busy={loading} disabled={!online} onPress={refill} />
        )}
      </Blank>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
