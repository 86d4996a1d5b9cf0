import type { DeskEvent } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { palette, radius, space } from "@/constants/tokens";
import { FIELD_NAMES, valuesOf, wordsFor, type EventValues, type FormField } from "@/features/desk/services/eventForm";

type Props = { event: DeskEvent; field: FormField; typed: EventValues; disabled: boolean; onDrop: () => void };

/** What the sources and staff say of one field. Nothing, while all agree with what is typed. */
export function SourcesSay({ event, field, typed, disabled, onDrop }: Props): ReactElement | null {
  const labelsBySaying = new Map<string, string[]>();
  for (const listing of field === "posterId" ? [] : event.listings) {
    const words = wordsFor(field, valuesOf(listing));
    labelsBySaying.set(words, [...(labelsBySaying.get(words) ?? []), listing.label]);
  }
  const isCorrected = field in event.corrected;
  if (!isCorrected && [...labelsBySaying.keys()].every((words) => words === wordsFor(field, typed))) return null;

  const sayings = [...labelsBySaying].map(([words, labels]) => [[...new Set(labels)].join(", "), words]);
  if (isCorrected)
    sayings.unshift(["Staff", field === "posterId" ? "their own picture" : wordsFor(field, valuesOf(event))]);
  return (
    <View style={styles.box}>
      {sayings.map(([who, words], index) => (
        <Copy key={index} variant="meta" tone="onQuiet" numberOfLines={4} selectable>
          <Copy variant="label">{who}: </Copy>
          {words || "nothing"}
        </Copy>
      ))}
      {isCorrected && (
        <Button kind="link" label={`Drop the corrected ${FIELD_NAMES[field]}`} disabled={disabled} onPress={onDrop} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.tight, padding: space.small, borderRadius: radius.control, backgroundColor: palette.quiet },
});
