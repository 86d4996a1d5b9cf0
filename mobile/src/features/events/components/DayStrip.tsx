import dayjs from "dayjs";
import { memo, useEffect, useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { size, space } from "@/constants/tokens";
import { useFirstLull } from "@/hooks/useFirstLull";
import { DayCell, DAYS_OFFERED, type DayChoice } from "./DayCell";

const CELL_GAP = 6;
// These fit on the smallest phone, so choosing one of them moves nothing.
const FIRST_IN_SIGHT = 4;
// These fill the widest column. The rest are drawn once the list is there.
const DRAWN_AT_ONCE = 9;

type Props = DayChoice & { disabled: boolean; onOpenMonth: () => void };

export const DayStrip = memo(function DayStrip({ disabled, onOpenMonth, ...choice }: Props): ReactElement {
  const { today, chosen } = choice;
  const strip = useRef<ScrollView>(null);
  const chosenIndex = chosen.day ? dayjs.utc(chosen.day).diff(today, "day") : 0;
  const drawn = useFirstLull() || chosenIndex > FIRST_IN_SIGHT ? DAYS_OFFERED : DRAWN_AT_ONCE;
  useEffect(() => {
    const before = chosenIndex <= FIRST_IN_SIGHT ? 0 : chosenIndex - 2;
    strip.current?.scrollTo({ x: before * (size.control + CELL_GAP) });
  }, [chosenIndex]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={strip}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {Array.from({ length: drawn }, (_, ahead) => today.add(ahead, "day")).map((date) => (
          <DayCell
            key={date.valueOf()}
            {...choice}
            date={date}
            caption={date.format("ddd")}
            disabled={disabled}
            style={styles.day}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="calendar-outline"
        label="Choose a day"
        tone="primary"
        disabled={disabled}
        onPress={onOpenMonth}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center", paddingRight: space.tight, paddingBottom: space.tight },
  days: { gap: CELL_GAP, paddingLeft: space.page },
  day: { minWidth: size.control },
});
