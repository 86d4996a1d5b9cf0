import dayjs from "dayjs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Copy } from "@/components/ui/Copy";
import { palette, radius, size, space } from "@/constants/tokens";
import { region } from "@/services/region";

/** `length` is from 0 to 1. */
type Bar = { week: string; length: number; text: string };

export function WeekBars({ label, bars }: { label: string; bars: Bar[] }): ReactElement {
  return (
    <View role="list" aria-label={label} style={styles.chart}>
      {bars.map(({ week, length, text }) => (
        <View key={week} role="listitem" accessible style={styles.row}>
          <Copy variant="meta" tone="muted" style={styles.week}>
            {region.dayAndMonth(dayjs(week))}
          </Copy>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${length * 100}%` }]} />
          </View>
          <Copy variant="label" style={styles.number}>
            {text}
          </Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.small },
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
  week: { minWidth: size.control },
  track: {
    flex: 1,
    height: space.card,
    borderRadius: radius.round,
    backgroundColor: palette.quiet,
    overflow: "hidden",
  },
  bar: { height: "100%", borderRadius: radius.round, backgroundColor: palette.primary },
  number: { minWidth: size.touch, textAlign: "right" },
});
