import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palette, radius, size as sizes } from "@/constants/tokens";
import { Icon, type IconName } from "./Icon";
import { Picture } from "./Picture";

type Props = { photo?: string; size?: number; icon?: IconName };

// The small copy's short side is about 180 pixels: enough for this many points on a 3× screen.
const SMALL_COPY_POINTS = 64;

/** A round photo. The icon shows where there is none, or until it has loaded. */
export function Portrait({ photo, size = sizes.touch, icon = "person" }: Props): ReactElement {
  const copy = size > SMALL_COPY_POINTS ? "medium" : "small";
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={icon} tone="primary" size={size / 2} />
      {photo ? <Picture path={`${photo}?size=${copy}`} style={[StyleSheet.absoluteFill, styles.photo]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.round, backgroundColor: palette.tint },
  photo: { borderRadius: radius.round, backgroundColor: "transparent" },
});
