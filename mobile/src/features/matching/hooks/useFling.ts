import type { Decision } from "@meetup/contract";
import { useEffect, useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, withSpring, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { size } from "@/constants/tokens";

/** How far a card must go to count. A flick counts from where it would be a moment later. */
export const DECIDING_POINTS = 110;
const FLICK_SECONDS = 0.15;
const LEAST_FLICK_POINTS = 40;
const SLOP_POINTS = 12;
const AWAY_POINTS = size.column * 1.4;
const FLIGHT = { duration: 240 };
const SETTLE = { damping: 26, stiffness: 260, mass: 1 };

type Options = {
  enabled: boolean;
  /** Set once the card is decided on, by this gesture or by a button. If it is unset again, the card comes back. */
  verdict?: Decision;
  onDecide: (decision: Decision) => void;
  onGone: () => void;
};

/** A card's sideways drag, on the UI thread. With reduced motion, Reanimated makes each animation a jump. */
export function useFling({ enabled, verdict, onDecide, onGone }: Options): { pan: PanGesture; x: SharedValue<number> } {
  const x = useSharedValue(0);

  useEffect(() => {
    if (!verdict) return x.set(withSpring(0, SETTLE));
    x.set(
      withTiming(verdict === "like" ? AWAY_POINTS : -AWAY_POINTS, FLIGHT, (finished) => {
        if (finished) scheduleOnRN(onGone);
      }),
    );
  }, [verdict, onGone, x]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .withTestId("card-drag")
        .enabled(enabled)
        .activeOffsetX([-SLOP_POINTS, SLOP_POINTS])
        .failOffsetY([-2 * SLOP_POINTS, 2 * SLOP_POINTS])
        .onUpdate(({ translationX }) => x.set(translationX))
        .onEnd(({ translationX, velocityX }, released) => {
          const side = Math.sign(translationX);
          const reach = side * (translationX + velocityX * FLICK_SECONDS);
          if (!released || reach < DECIDING_POINTS || side * translationX < LEAST_FLICK_POINTS) {
            x.set(withSpring(0, SETTLE));
            return;
          }
          x.set(withTiming(side * AWAY_POINTS, FLIGHT));
          scheduleOnRN(onDecide, side > 0 ? "like" : "pass");
        }),
    [enabled, onDecide, x],
  );

  return { pan, x };
}
