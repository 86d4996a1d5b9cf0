import type { Card, Decision } from "@meetup/contract";
import { memo, useCallback, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from "react-native-reanimated";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { outline, palette, radius, space } from "@/constants/tokens";
import { DECIDING_POINTS, useFling } from "@/features/matching/hooks/useFling";
import { PersonFacts } from "./PersonFacts";
import { PhotoPager } from "./PhotoPager";

const POINTS_PER_DEGREE = 24;
const LEAST_PHOTO_SHARE = 0.6;

type Props = {
  card: Card;
  height: number;
  /** Only the top card is read out, and only it can be touched. */
  onTop: boolean;
  canDecide: boolean;
  verdict?: Decision;
  /** Only the frame, ready for the person to be put in. */
  blank?: boolean;
  onDecide: (card: Card, decision: Decision) => void;
  onGone: (card: Card) => void;
};

const Stamp = memo(function Stamp({ decision, x }: { decision: Decision; x: SharedValue<number> }): ReactElement {
  const like = decision === "like";
  const fade = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (like ? x.get() : -x.get()) / DECIDING_POINTS)),
  }));
  return (
    <Animated.View aria-hidden style={[styles.stamp, styles[decision], fade]}>
      <Icon name={like ? "heart" : "close"} tone="onDark" />
      <Copy variant="heading" tone="onDark">
        {like ? "Like" : "Pass"}
      </Copy>
    </Animated.View>
  );
});

/** The photo takes what room the words leave. Where they need more, the card scrolls. */
export const PersonCard = memo(function PersonCard({
  card,
  height,
  onTop,
  canDecide,
  verdict,
  blank,
  onDecide,
  onGone,
}: Props): ReactElement {
  const { pan, x } = useFling({
    enabled: onTop && canDecide,
    verdict,
    onDecide: useCallback((decision: Decision) => onDecide(card, decision), [card, onDecide]),
    onGone: useCallback(() => onGone(card), [card, onGone]),
  });
  const tilts = !useReducedMotion();
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { rotate: `${tilts ? x.get() / POINTS_PER_DEGREE : 0}deg` }],
  }));

  return (
    <Animated.View
      testID={onTop ? "top-card" : undefined}
      aria-hidden={!onTop}
      style={[styles.card, !onTop && styles.inert, follow]}
    >
      <ScrollView tabIndex={onTop ? 0 : -1} bounces={false} contentContainerStyle={styles.fill}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View collapsable={false} style={styles.fill}>
            {!blank && (
              <>
                <PhotoPager
                  person={card}
                  style={[styles.fill, { minHeight: height * LEAST_PHOTO_SHARE }]}
                  still={!onTop}
                  isDragged={() => Math.abs(x.get()) > 1}
                />
                <PersonFacts person={card} kind={card.kind} />
              </>
            )}
          </View>
        </GestureDetector>
      </ScrollView>
      <Stamp decision="like" x={x} />
      <Stamp decision="pass" x={x} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  card: {
    ...outline,
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
  inert: { pointerEvents: "none" },
  fill: { flexGrow: 1 },
  stamp: {
    position: "absolute",
    top: space.section,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderRadius: radius.control,
    pointerEvents: "none",
  },
  like: { left: space.page, backgroundColor: palette.primary },
  pass: { right: space.page, backgroundColor: palette.text },
});
