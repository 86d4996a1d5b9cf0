import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Picture } from "@/components/ui/Picture";
import { radius, space } from "@/constants/tokens";

type Props = {
  /** `label` names a photo for a screen reader, as in "photo 2". */
  photos: { id: string; url: string; label: string; caption?: string }[];
  disabled: boolean;
  onRemove: (photoId: string) => void;
};

export function RemovablePhotos({ photos, disabled, onRemove }: Props): ReactElement {
  return (
    <View style={styles.photos}>
      {photos.map(({ id, url, label, caption }) => (
        <View key={id} style={styles.cell}>
          <Picture path={`${url}?size=medium`} contentFit="contain" accessibilityLabel={label} style={styles.photo} />
          {caption ? (
            <Copy variant="meta" tone="muted" numberOfLines={1}>
              {caption}
            </Copy>
          ) : null}
          <Button
            kind="outline"
            label="Remove"
            aria-label={`Remove ${label}`}
            disabled={disabled}
            onPress={() => onRemove(id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  cell: { width: "48%", gap: space.tight, paddingVertical: space.small },
  photo: { width: "100%", aspectRatio: 3 / 4, borderRadius: radius.control },
});
