import { bounds, photoUrl } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { outline, palette, radius, size, space } from "@/constants/tokens";
import type { PhotoUploads } from "@/features/profile/hooks/usePhotoUploads";

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.remove} onPress={onPress}>
      <View style={styles.cross}>
        <Icon name="close" tone="onDark" size={size.smallIcon} />
      </View>
    </Touchable>
  );
}

function ProgressTile({ label, share }: { label: string; share: number }): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.tile, styles.blank]}
    >
      <Copy variant="label" tone="onQuiet">
        {percent}%
      </Copy>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

type Props = { photoIds: string[]; uploads: PhotoUploads; onChange: (photoIds: string[]) => void };

export function PhotoGrid({ photoIds, uploads, onChange }: Props): ReactElement {
  const { waiting, progress, busy, disabled } = uploads;
  const without = (id: string): string[] => photoIds.filter((other) => other !== id);
  return (
    <View style={styles.grid}>
      {photoIds.map((id, index) => (
        <View key={id} style={styles.cell}>
          <Touchable aria-label={`Make photo ${index + 1} the main one`} onPress={() => onChange([id, ...without(id)])}>
            <Picture path={`${photoUrl(id)}?size=medium`} style={styles.tile} />
          </Touchable>
          {index === 0 && (
            <View style={styles.main}>
              <Badge label="Main" />
            </View>
          )}
          <RemoveButton label={`Remove photo ${index + 1}`} onPress={() => onChange(without(id))} />
        </View>
      ))}
      {waiting.map((picture, index) => (
        <View key={picture.uri} style={styles.cell}>
          {busy ? (
            <ProgressTile label={`Uploading photo ${photoIds.length + index + 1}`} share={index === 0 ? progress : 0} />
          ) : (
            <Touchable disabled={disabled} style={[styles.tile, styles.blank]} onPress={uploads.resume}>
              <Icon name="refresh" tone="onQuiet" size={28} />
              <Copy variant="label" tone="onQuiet" centered>
                Upload again
              </Copy>
            </Touchable>
          )}
          <RemoveButton label={`Cancel photo ${photoIds.length + index + 1}`} onPress={() => uploads.remove(picture)} />
        </View>
      ))}
      {photoIds.length + waiting.length < bounds.photos.max && (
        <View style={styles.cell}>
          <Touchable disabled={disabled} style={[styles.tile, styles.blank]} onPress={uploads.pick}>
            <Icon name="add" tone="onTint" size={28} />
            <Copy variant="label" tone="onTint" centered>
              Add photo
            </Copy>
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.tight, marginVertical: 0 },
  cell: { width: "33.33%", padding: space.tight },
  tile: { aspectRatio: 4 / 5, borderRadius: radius.card },
  blank: { ...outline, alignItems: "center", justifyContent: "center", backgroundColor: palette.quiet },
  track: { width: "70%", marginTop: space.tight, borderRadius: radius.round, backgroundColor: palette.border },
  done: { height: space.tight, borderRadius: radius.round, backgroundColor: palette.primary },
  main: { position: "absolute", left: space.gap, bottom: space.gap },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  cross: { padding: space.tight, borderRadius: radius.round, backgroundColor: palette.text },
});
