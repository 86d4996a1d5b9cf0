import type { QueuedReport } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { space } from "@/constants/tokens";
import type { MemberProps } from "@/navigation/types";
import { ReportedProfiles } from "@/features/moderation/components/ReportedProfile";
import { EarlierReports, EvidenceList } from "@/features/moderation/components/ReportHistory";
import { ReportSummary } from "@/features/moderation/components/ReportSummary";
import { useDecision, type Decision } from "@/features/moderation/hooks/useDecision";
import { useQueuedReport } from "@/features/moderation/hooks/useModeration";

const VERDICTS = [
  { action: "dismiss", label: "Dismiss" },
  { action: "warn", label: "Warn" },
  { action: "hide", label: "Hide" },
  { action: "suspend", label: "Suspend" },
] as const;

function Verdicts({ report, decide, disabled }: { report: QueuedReport } & Decision): ReactElement {
  return (
    <View style={styles.verdicts}>
      {VERDICTS.map(({ action, label }) => (
        <Button
          key={action}
          kind={action === "suspend" ? "danger" : "outline"}
          label={label}
          disabled={disabled || (action === "dismiss" && report.status !== "open")}
          style={styles.verdict}
          onPress={() => decide({ action })}
        />
      ))}
    </View>
  );
}

export function ReviewScreen({ route, navigation }: MemberProps<"Review">): ReactElement {
  const [withEarlier, setWithEarlier] = useState(false);
  const query = useQueuedReport(route.params.reportId, withEarlier);
  const { decide, disabled } = useDecision(route.params.reportId, () => navigation.goBack());
  const decision = { decide, disabled: disabled || query.data?.status === "dismissed" };
  return (
    <Page title="Review report" footer={query.data && <Verdicts report={query.data} {...decision} />}>
      <Loaded query={query}>
        {(report) => (
          <>
            <ReportSummary report={report} />
            <EvidenceList report={report} onShowEarlier={() => setWithEarlier(true)} {...decision} />
            <ReportedProfiles report={report} {...decision} />
            <EarlierReports report={report} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  verdicts: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  verdict: { flexGrow: 1, flexBasis: "40%" },
});
