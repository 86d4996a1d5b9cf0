import { dateRange } from "@meetup/contract";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";
import { useOnline } from "@/hooks/useOnline";
import type { Filters } from "@/features/events/hooks/useFilters";
import { CATEGORIES, RANGE_LABELS } from "@/features/events/services/filters";

type Props = { filters: Filters; onApply: (filters: Filters) => void; onOpenSheet: () => void };

export function FilterChips({ filters, onApply, onOpenSheet }: Props): ReactElement {
  const disabled = !useOnline();
  const { range, category, withPeople, radiusKm } = filters;
  const removable = (label: string, name: keyof Filters): ReactElement => (
    <Choice
      chosen
      role="button"
      label={label}
      aria-label={`Remove filter: ${label}`}
      trailingIcon="close"
      disabled={disabled}
      onPress={() => onApply({ ...filters, [name]: undefined })}
    />
  );

  return (
    <View>
      <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {dateRange.options.map((option) => (
          <Choice
            key={option}
            label={RANGE_LABELS[option]}
            chosen={range === option}
            disabled={disabled}
            onPress={() => onApply({ ...filters, range: range === option ? undefined : option })}
          />
        ))}
        <Choice role="button" label={`${radiusKm} km`} disabled={disabled} onPress={onOpenSheet} />
      </ScrollView>
      {/* On a line of their own, so that a filter in use is never scrolled out of sight. */}
      <View style={[styles.chips, styles.inUse]}>
        {category && removable(CATEGORIES[category].label, "category")}
        {withPeople && removable("With people going", "withPeople")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.small, paddingHorizontal: space.page },
  inUse: { flexDirection: "row", flexWrap: "wrap" },
});
