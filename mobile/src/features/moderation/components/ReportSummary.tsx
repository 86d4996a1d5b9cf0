import { DELETED_USER, type QueuedReport } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Copy } from "@/components/ui/Copy";
import { Portrait } from "@/components/ui/Portrait";
import { space } from "@/constants/tokens";
import { momentOf, reasonLabels } from "@/features/safety/services/wording";

const STATUS_LABELS = { open: "Open", dismissed: "Dismissed", actioned: "Actioned" } as const;

export function outcomeOf({ status, actions }: Pick<QueuedReport, "status" | "actions">): string {
  const taken = actions.filter((action) => action !== "dismiss");
  return STATUS_LABELS[status] + (taken.length > 0 ? `: ${taken.join(", ").replaceAll("_", " ")}` : "");
}

/** With `onPress` it is a row of the queue, and its note is cut short. */
export function ReportSummary({ report, onPress }: { report: QueuedReport; onPress?: () => void }): ReactElement {
  const { target, reporter, reason, claimsUnderage, dismissedFromReporter, note, createdAt } = report;
  return (
    <Card onPress={onPress}>
      <View style={styles.people}>
        <Portrait photo={target?.photos[0]?.url} />
        <View style={styles.words}>
          <Copy variant="cardTitle">{target ? `${target.displayName}, ${target.age}` : DELETED_USER}</Copy>
          <Copy variant="meta" tone="muted">
            Reported by {reporter?.displayName ?? DELETED_USER} · {momentOf(createdAt)}
          </Copy>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge kind={reason === "underage" ? "danger" : "tint"} label={reasonLabels[reason]} />
        {claimsUnderage && reason !== "underage" && <Badge kind="danger" label="Says underage" />}
        <View style={styles.outcome}>
          <Badge kind="quiet" label={outcomeOf(report)} />
        </View>
        {target && target.standing !== "active" && <Badge kind="quiet" label={`Member ${target.standing}`} />}
      </View>
      {!onPress && claimsUnderage && reason !== "underage" && (
        <Copy variant="meta" tone="muted">
          This member had unmatched or blocked the reporter, so the claim has not hidden them.
        </Copy>
      )}
      {!onPress && dismissedFromReporter > 0 && (
        <Copy variant="meta" tone="muted">
          Other reports by this reporter that were dismissed: {dismissedFromReporter}
        </Copy>
      )}
      {note ? <Copy numberOfLines={onPress && 2}>{note}</Copy> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: "row", alignItems: "center", gap: space.card },
  words: { flex: 1 },
  outcome: { maxWidth: "100%" },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
});
