import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { Sheet } from "@/components/ui/Sheet";
import { space, tightTextScale } from "@/constants/tokens";
import { region } from "@/services/region";
import type { When } from "@/features/events/services/filters";
import { DayCell, DAYS_OFFERED, type DayChoice } from "./DayCell";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The coming month as a calendar. Open while mounted; a choice applies at once and closes it. */
export function MonthSheet({ onChoose, onClosed, ...choice }: DayChoice & { onClosed: () => void }): ReactElement {
  const [open, setOpen] = useState(true);
  const { today } = choice;
  const blanks = (today.day() - region.firstWeekday + 7) % 7;
  const weeks = Array.from({ length: Math.ceil((blanks + DAYS_OFFERED) / 7) }, (_, week) => week * 7 - blanks);

  function choose(when: When): void {
    onChoose(when);
    setOpen(false);
  }

  function cell(ahead: number): ReactElement {
    if (ahead < 0 || ahead >= DAYS_OFFERED) return <View key={ahead} style={styles.column} />;
    const date = today.add(ahead, "day");
    return (
      <View key={ahead} style={styles.column}>
        <DayCell {...choice} date={date} caption={date.format("MMM")} onChoose={choose} />
      </View>
    );
  }

  return (
    <Sheet open={open} title="Choose a day" onClosed={onClosed}>
      <View style={styles.month}>
        <View aria-hidden style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <Copy
              key={weekday}
              variant="label"
              tone="muted"
              centered
              maxFontSizeMultiplier={tightTextScale}
              style={styles.column}
            >
              {today.add(weekday - blanks, "day").format("dd")}
            </Copy>
          ))}
        </View>
        {weeks.map((first) => (
          <View key={first} style={styles.week}>
            {WEEKDAYS.map((weekday) => cell(first + weekday))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  month: { gap: space.tight },
  week: { flexDirection: "row", gap: space.hair },
  column: { flex: 1 },
});
