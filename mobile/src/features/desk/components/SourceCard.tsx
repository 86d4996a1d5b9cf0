import type { SourceHealth } from "@meetup/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Row } from "@/components/ui/Row";
import { Icon } from "@/components/ui/Icon";
import { size, space } from "@/constants/tokens";
import { timeAgo } from "@/features/events/services/eventTimes";
import { inLine } from "@/features/desk/services/wording";

const STATES = { failing: "Failing", empty: "Empty", waiting: "Not run yet", off: "Off", ok: undefined };

type Props = { source: SourceHealth; now: number; open: boolean; onToggle: () => void; children: ReactNode };

/** `children` show while it is open. */
export function SourceCard({ source, now, open, onToggle, children }: Props): ReactElement {
  const { label, state, problem, lastSuccessAt, listed, held, unplacedShare, rule } = source;
  const counts = inLine(
    `${listed} listed`,
    `${held} held`,
    listed > 0 && `${Math.round(unplacedShare * 100)}% with no place`,
  );
  const success = lastSuccessAt ? `Last success ${timeAgo(lastSuccessAt, now)}` : "No success yet";
  const badge = STATES[state] ?? (rule === null ? undefined : rule ? "All listed" : "All held");
  const trailing = (
    <View style={styles.trailing}>
      {badge ? <Badge label={badge} kind={state === "failing" ? "danger" : "quiet"} /> : null}
      <Icon name={open ? "chevron-up" : "chevron-down"} tone="muted" size={size.smallIcon} />
    </View>
  );
  return (
    <Card style={styles.card}>
      <Row label={label} detail={`${success}\n${counts}`} trailing={trailing} aria-expanded={open} onPress={onToggle} />
      {problem ? (
        <Copy variant="meta" tone={state === "failing" ? "danger" : "text"} style={styles.below}>
          {problem}
        </Copy>
      ) : null}
      {open && <View style={styles.below}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.hair, gap: 0 },
  trailing: { flexDirection: "row", alignItems: "center", gap: space.tight },
  below: { paddingTop: space.tight, paddingBottom: space.small },
});
