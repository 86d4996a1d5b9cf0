import type { Dayjs } from "dayjs";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Touchable } from "@/components/ui/Touchable";
import { outline, palette, radius, size, space, tightTextScale } from "@/constants/tokens";
import { region } from "@/services/region";
import { DAY_FORMAT } from "@/features/events/services/eventTimes";
import type { When } from "@/features/events/services/filters";

/** How many days can be chosen, today included. */
export const DAYS_OFFERED = 32;

export type DayChoice = { today: Dayjs; chosen: When; onChoose: (when: When) => void };

type Props = DayChoice & { date: Dayjs; caption: string; disabled?: boolean; style?: StyleProp<ViewStyle> };

export function DayCell({ date, caption, today, chosen, disabled, style, onChoose }: Props): ReactElement {
  const isToday = date.isSame(today, "day");
  const when: When = isToday ? { range: "today" } : { day: date.format(DAY_FORMAT) };
  const checked = isToday ? chosen.range === "today" : chosen.day === when.day;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={isToday ? "Today" : region.longDate(date)}
      disabled={disabled}
      style={[styles.cell, checked && styles.checked, style]}
      onPress={() => onChoose(when)}
    >
      <Copy variant="meta" tone={checked ? "onTint" : "muted"} maxFontSizeMultiplier={tightTextScale} numberOfLines={1}>
        {isToday ? "Today" : caption}
      </Copy>
      <Copy variant="strong" tone={checked ? "onTint" : "text"} maxFontSizeMultiplier={tightTextScale}>
        {date.date()}
      </Copy>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    ...outline,
    minHeight: size.control,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.hair,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: palette.tint, borderColor: palette.primary },
});
