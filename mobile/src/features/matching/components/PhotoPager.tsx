import type { Person } from "@meetup/contract";
import { useEffect, useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Picture } from "@/components/ui/Picture";
import { opacity, palette, radius, space } from "@/constants/tokens";
import { prefetchPicture } from "@/services/device/pictures";

const FACE_POSITION = { top: "30%", left: "50%" } as const;

type Props = {
  person: Person;
  style: StyleProp<ViewStyle>;
  /** Takes no taps, and loads no further photo. */
  still?: boolean;
  /** A browser also reports the end of a drag as a tap. */
  isDragged?: () => boolean;
};

/** One photo at a time. A tap on the right half shows the next one, and on the left half the one before. */
export function PhotoPager({ person: { displayName, photos }, style, still, isDragged }: Props): ReactElement {
  const [step, setStep] = useState(0);
  const shown = step % photos.length;
  const following = still ? undefined : photos[shown + 1];
  useEffect(() => {
    if (following) prefetchPicture(following);
  }, [following]);

  const moveBy = (steps: number) => () => isDragged?.() || setStep(shown + steps);
  return (
    <View style={style}>
      <Picture
        path={photos[shown] ?? ""}
        accessibilityLabel={`${displayName}, photo ${shown + 1} of ${photos.length}`}
        accessible
        contentPosition={FACE_POSITION}
        style={StyleSheet.absoluteFill}
      />
      {photos.length > 1 && (
        <>
          <View style={styles.bars}>
            {photos.map((photo, index) => (
              <View key={photo} style={[styles.bar, index !== shown && styles.otherBar]} />
            ))}
          </View>
          <View style={styles.halves}>
            <Pressable
              disabled={still}
              role="button"
              aria-label="Previous photo"
              style={styles.half}
              onPress={moveBy(photos.length - 1)}
            />
            <Pressable disabled={still} role="button" aria-label="Next photo" style={styles.half} onPress={moveBy(1)} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", gap: space.tight, padding: space.small },
  bar: { flex: 1, height: space.tight, borderRadius: radius.round, backgroundColor: palette.onDark },
  otherBar: { backgroundColor: palette.scrim, opacity: opacity.disabled },
  halves: { flex: 1, flexDirection: "row" },
  half: { flex: 1 },
});
