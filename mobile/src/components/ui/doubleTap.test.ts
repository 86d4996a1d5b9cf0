import type { GestureResponderEvent } from "react-native";
import { acceptTap } from "./doubleTap";

const tap = (timestamp: number, pageY = 700) =>
  acceptTap({ nativeEvent: { timestamp, pageX: 200, pageY } } as GestureResponderEvent);

test("a second tap on the same spot is ignored, but not a quick run, another row or a screen reader's press", () => {
  expect([tap(0), tap(120, 705), tap(280)]).toEqual([true, false, false]);
  expect([tap(1000), tap(1320), tap(1640)]).toEqual([true, true, true]);
  expect([tap(3000, 100), tap(3100, 150), tap(3200, 200)]).toEqual([true, true, true]);
  expect([acceptTap(), acceptTap()]).toEqual([true, true]);
});
