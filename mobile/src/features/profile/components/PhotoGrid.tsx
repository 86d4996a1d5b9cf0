import { bounds, photoUrl } from "@meetup/contract";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Copy } from "@/components/ui/Copy";
import { Icon } from "@/components/ui/Icon";
import { Picture } from "@/components/ui/Picture";
import { Touchable } from "@/components/ui/Touchable";
import { outline, palette, radius, size, space } from "@/constants/tokens";
import type { Action } from "@/hooks/useAction";

type Props = { photoIds: string[]; add: Action<void>; onChange: (photoIds: string[]) => void };

export function PhotoGrid({ photoIds, add, onChange }: Props): ReactElement {
  const without = (id: string): string[] => photoIds.filter((other) => other !== id);
  return (
    <View style={styles.grid}>
      {photoIds.map((id, place) => (
        <View key={id} style={styles.cell}>
          <Touchable aria-label={`Make photo ${place + 1} the main one`} onPress={() => onChange([id, ...without(id)])}>
            <Picture path={`${photoUrl(id)}?size=medium`} style={styles.tile} />
          </Touchable>
          {place === 0 && (
            <View style={styles.main}>
              <Badge label="Main" />
            </View>
          )}
          <Touchable
            aria-label={`Remove photo ${place + 1}`}
            style={styles.remove}
            onPress={() => onChange(without(id))}
          >
            <View style={styles.cross}>
              <Icon name="close" tone="onDark" size={size.smallIcon} />
            </View>
          </Touchable>
        </View>
      ))}
      {photoIds.length < bounds.photos.max && (
        <View style={styles.cell}>
          <Touchable disabled={add.disabled} style={[styles.tile, styles.add]} onPress={() => add.run()}>
            {add.busy ? (
              <ActivityIndicator aria-hidden color={palette.primary} />
            ) : (
              <Icon name="add" tone="onTint" size={28} />
            )}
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
  add: { ...outline, alignItems: "center", justifyContent: "center", backgroundColor: palette.quiet },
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
