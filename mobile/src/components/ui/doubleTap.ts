import type { GestureResponderEvent } from "react-native";
import { doubleTap } from "@/constants/tokens";

let last = { x: 0, y: 0, at: -Infinity };

/** False for the second half of a double tap, whichever control now lies under the thumb. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  // A screen reader's or a keyboard's press has no position.
  const { pageX: x = NaN, pageY: y = NaN, timestamp: at = NaN } = event?.nativeEvent ?? {};
  if (at - last.at < doubleTap.ms && Math.hypot(x - last.x, y - last.y) < doubleTap.reach) return false;
  last = { x, y, at };
  return true;
}
