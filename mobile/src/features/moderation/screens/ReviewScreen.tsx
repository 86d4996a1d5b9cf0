import type { QueuedReport } from "@meetup/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Loaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { space } from "@/constants/tokens";
import type { MemberProps } from "@/navigation/types";
import { ReportedProfile } from "@/features/moderation/components/ReportedProfile";
import { EarlierReports, EvidenceList } from "@/features/moderation/components/ReportHistory";
import { ReportSummary } from "@/features/moderation/components/ReportSummary";
import { useDecision, type Decision } from "@/features/moderation/hooks/useDecision";
import { useQueuedReport } from "@/features/moderation/hooks/useModeration";

function Verdicts({ report, decide, disabled }: { report: QueuedReport } & Decision): ReactElement {
  const open = report.status === "open";
  const hasAccount = report.target !== null;
  const verdicts = [
    { action: "dismiss", label: "Dismiss", possible: open },
    { action: "warn", label: "Warn", possible: hasAccount },
    { action: "hide", label: "Hide", possible: hasAccount },
    { action: "suspend", label: "Suspend", possible: open || hasAccount },
  ] as const;
  return (
    <View style={styles.verdicts}>
      {verdicts.map(({ action, label, possible }) => (
        <Button
          key={action}
          kind={action === "suspend" ? "danger" : "outline"}
          label={label}
          disabled={disabled || !possible}
          style={styles.verdict}
          onPress={() => decide({ action })}
        />
      ))}
    </View>
  );
}

export function ReviewScreen({ route, navigation }: MemberProps<"Review">): ReactElement {
  const query = useQueuedReport(route.params.reportId);
  const { decide, disabled } = useDecision(route.params.reportId, () => navigation.goBack());
  const decision = { decide, disabled: disabled || query.data?.status === "dismissed" };
  return (
    <Page title="Review report" footer={query.data && <Verdicts report={query.data} {...decision} />}>
      <Loaded query={query}>
        {(report) => (
          <>
            <ReportSummary report={report} />
            <EvidenceList messages={report.evidence} {...decision} />
            {report.target ? (
              <ReportedProfile member={report.target} {...decision} />
            ) : (
              <Notice text="This member has deleted their account. A suspension stops them from signing up again." />
            )}
            <EarlierReports reports={report.earlierReports} />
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
