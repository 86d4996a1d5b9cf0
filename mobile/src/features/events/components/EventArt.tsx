import type { EventSummary } from "@meetup/contract";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { artwork, radius, size } from "@/constants/tokens";
import { CATEGORIES } from "@/features/events/services/categories";

type Props = { event: Pick<EventSummary, "category" | "imageUrl">; shape?: "square" | "band" | "wide" };

/** The category's artwork lies under the picture, so it also shows while that loads, or if it fails. */
export function EventArt({ event: { category, imageUrl }, shape = "square" }: Props): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={artwork[category]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.art, styles[shape], shape === "wide" && !imageUrl && styles.plain]}
    >
      <Icon name={CATEGORIES[category].icon} tone="onDark" size={shape === "wide" ? size.header : size.chip} />
      {imageUrl ? <Picture path={imageUrl} style={styles.picture} /> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  square: { width: size.thumbnail, height: size.thumbnail, borderRadius: radius.control },
  band: { height: size.thumbnail },
  plain: { aspectRatio: 3 },
  wide: { width: "100%", aspectRatio: 2.1, borderRadius: radius.card },
  picture: { position: "absolute", width: "100%", height: "100%", backgroundColor: "transparent" },
});
