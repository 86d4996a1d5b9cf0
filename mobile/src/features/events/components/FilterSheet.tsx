import { bounds, category, dateRange, type DateRange } from "@meetup/contract";
import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { Sheet } from "@/components/ui/Sheet";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { space } from "@/constants/tokens";
import { region } from "@/services/region";
import { CATEGORIES } from "@/features/events/services/categories";
import { RANGE_LABELS, type Filters } from "@/features/events/services/filters";
import { RadiusField } from "./RadiusField";

const RANGE_OPTIONS = [
  { value: undefined, label: "Any date" },
  ...dateRange.options.map((value) => ({ value, label: RANGE_LABELS[value] })),
];
const CATEGORY_OPTIONS = [
  { value: undefined, label: "All" },
  ...category.options.map((value) => ({ value, label: CATEGORIES[value].label })),
];

/** Open while mounted. However it is closed, what was chosen applies. */
export function FilterSheet({
  filters,
  onClosed,
}: {
  filters: Filters;
  onClosed: (chosen: Filters) => void;
}): ReactElement {
  const [open, setOpen] = useState(true);
  const [draft, setDraft] = useState(filters);
  const change = (part: Partial<Filters>): void => setDraft((before) => ({ ...before, ...part }));
  const { day } = filters;
  const whenOptions = day
    ? [...RANGE_OPTIONS, { value: "day" as const, label: region.shortDate(dayjs(day)) }]
    : RANGE_OPTIONS;

  return (
    <Sheet open={open} title="Filters" onClosed={() => onClosed(draft)}>
      <ChoiceGroup<DateRange | "day" | undefined>
        label="When"
        options={whenOptions}
        chosen={draft.day ? "day" : draft.range}
        onChoose={(when) => change(when === "day" ? { range: undefined, day } : { range: when, day: undefined })}
      />
      <ChoiceGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        chosen={draft.category}
        onChoose={(chosen) => change({ category: chosen })}
      />
      <RadiusField value={draft.radiusKm} onChange={(radiusKm) => change({ radiusKm })} />
      <SwitchRow
        label="With people going"
        detail="Only events that a member has marked"
        value={draft.withPeople ?? false}
        onChange={(on) => change({ withPeople: on || undefined })}
      />
      <View style={styles.buttons}>
        <Button
          kind="outline"
          label="Clear all"
          onPress={() => setDraft({ q: draft.q, radiusKm: bounds.radiusKm.initial })}
        />
        <Button label="Show events" style={styles.show} onPress={() => setOpen(false)} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: space.gap }, show: { flex: 1 } });
