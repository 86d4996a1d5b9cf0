import type { Card, Decision } from "@meetup/contract";
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { Button } from "@/components/ui/Button";
import { useSettled } from "@/hooks/useSettled";
import { DeckButtons } from "./DeckButtons";
import { PersonCard } from "./PersonCard";

type Props = {
  cards: Card[];
  disabled: boolean;
  onDecide: (card: Card, decision: Decision) => void;
  onUndo?: () => void;
  /** Shown when there are no cards. */
  children: ReactNode;
};

type Placed = { card: Card; verdict?: Decision; blank?: boolean };

/** The top card over the next one, and buttons that do what a drag does. */
export function CardStack({ cards, disabled, onDecide, onUndo, children }: Props): ReactElement {
  // A decided card stays mounted while it flies out, so the next one can be decided on at once.
  const [flying, setFlying] = useState<Placed[]>([]);
  const land = useCallback(({ id }: Card) => setFlying((all) => all.filter(({ card }) => card.id !== id)), []);
  const decide = useCallback(
    (card: Card, verdict: Decision) => {
      land(card);
      setFlying((all) => [...all, { card, verdict }]);
      onDecide(card, verdict);
    },
    [land, onDecide],
  );

  const [height, setHeight] = useState(0);
  const [top, , third] = cards;
  const topName = top && `${top.displayName}, ${top.age}`;
  useEffect(() => {
    if (topName) AccessibilityInfo.announceForAccessibility(topName);
  }, [topName]);

  // A card's frame costs more than its face, so the third one's is mounted between two decisions.
  const prepared = useSettled(third) === third ? third : undefined;
  const placed: Placed[] = [
    ...flying.filter(({ card }) => !cards.some(({ id }) => id === card.id)),
    ...cards.slice(0, 2).map((card) => ({ card })),
    ...(prepared ? [{ card: prepared, blank: true }] : []),
  ];
  const decideOnTop = useLatestCallback((decision: Decision) => top && decide(top, decision));
  return (
    <>
      <View style={styles.table} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
        {!top && children}
        {placed.reverse().map(({ card, verdict, blank }) => (
          <PersonCard
            key={card.id}
            card={card}
            height={height}
            onTop={card === top}
            canDecide={!disabled}
            verdict={verdict}
            blank={blank}
            onDecide={decide}
            onGone={land}
          />
        ))}
      </View>
      {top ? (
        <DeckButtons disabled={disabled} onDecide={decideOnTop} onUndo={onUndo} />
      ) : (
        onUndo && (
          <Button
            kind="outline"
            icon="arrow-undo-outline"
            label="Undo last pass"
            disabled={disabled}
            onPress={onUndo}
          />
        )
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, zIndex: 1 },
});
