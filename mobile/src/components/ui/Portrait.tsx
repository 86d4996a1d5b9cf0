import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { palette, radius, size as sizes } from "../../constants/tokens";
import { Icon, type IconName } from "./Icon";
import { Picture } from "./Picture";

type Props = { photo?: string; size?: number; icon?: IconName };

// The small copy's short side is about 180 pixels: enough for this many points on a 3× screen.
const SMALL_COPY_POINTS = 64;

/** A round photo, or an icon where there is none. */
export function Portrait({ photo, size = sizes.touch, icon = "person" }: Props): ReactElement {
  const circle = { width: size, height: size, borderRadius: radius.round };
  if (photo) return <Picture path={`${photo}?size=${size > SMALL_COPY_POINTS ? "medium" : "small"}`} style={circle} />;
  return (
    <View style={[styles.blank, circle]}>
      <Icon name={icon} tone="primary" size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { alignItems: "center", justifyContent: "center", backgroundColor: palette.tint },
});
