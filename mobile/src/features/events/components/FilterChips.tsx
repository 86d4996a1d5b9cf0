import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Choice } from "@/components/ui/Choice";
import { space } from "@/constants/tokens";
import { region } from "@/services/region";
import { CATEGORIES } from "@/features/events/services/categories";
import { RANGE_LABELS, toggleWhen, type Filters } from "@/features/events/services/filters";

type Props = { filters: Filters; disabled: boolean; onApply: (filters: Filters) => void; onOpenSheet: () => void };

export function FilterChips({ filters, disabled, onApply, onOpenSheet }: Props): ReactElement {
  const { range, evenings, category, withPeople, radiusKm } = filters;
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
        <Choice
          label="Evenings"
          icon="moon-outline"
          chosen={evenings}
          disabled={disabled}
          onPress={() => onApply({ ...filters, evenings: !evenings || undefined })}
        />
        <Choice
          label={RANGE_LABELS.weekend}
          chosen={range === "weekend"}
          disabled={disabled}
          onPress={() => onApply(toggleWhen(filters, { range: "weekend" }))}
        />
        <Choice
          role="button"
          label={region.distance(radiusKm)}
          trailingIcon="chevron-down"
          disabled={disabled}
          onPress={onOpenSheet}
        />
      </ScrollView>
      {/* On a row of their own, so that a filter in use is never scrolled out of sight. */}
      <View style={[styles.chips, styles.inUse]}>
        {(range === "week" || range === "month") && removable(RANGE_LABELS[range], "range")}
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
