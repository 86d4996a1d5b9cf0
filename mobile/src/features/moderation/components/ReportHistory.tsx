import type { QueuedReport } from "@meetup/contract";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Section } from "@/components/ui/Section";
import { dayOf, momentOf, reasonLabels } from "@/features/safety/services/wording";
import type { Decision } from "@/features/moderation/hooks/useDecision";
import { Exhibit } from "./Exhibit";
import { outcomeOf } from "./ReportSummary";

type EvidenceProps = Decision & { report: QueuedReport; onShowEarlier: () => void };

export function EvidenceList({ report, onShowEarlier, decide, disabled }: EvidenceProps): ReactElement {
  const { evidence: messages, earlierMessages, groupName, actions } = report;
  const nameRemoved = actions.includes("remove_group_name");
  const removeName = (): void => decide({ action: "remove_text", field: "group_name" });
  return (
    <Section title="Messages">
      {groupName && (
        <Exhibit
          caption={`Group’s name${nameRemoved ? " · Removed" : ""}`}
          text={groupName}
          removal={nameRemoved ? undefined : { label: "Remove group’s name", disabled, onPress: removeName }}
        />
      )}
      {earlierMessages > 0 && (
        <Button
          kind="link"
          label={`Show ${earlierMessages} earlier ${earlierMessages === 1 ? "message" : "messages"}`}
          onPress={onShowEarlier}
        />
      )}
      {messages.length === 0 && <Exhibit caption="None came with this report." />}
      {messages.map(({ id, senderName, fromTarget, picked, text, removed, createdAt }) => {
        const onPress = (): void => decide({ action: "remove_text", field: "message", messageId: id });
        return (
          <Exhibit
            key={id}
            caption={`${senderName}${fromTarget ? "" : " (reporter)"} · ${momentOf(createdAt)}${removed ? " · Removed" : ""}`}
            text={text}
            badge={picked ? "Picked by the reporter" : undefined}
            removal={fromTarget && !removed ? { label: "Remove message", disabled, onPress } : undefined}
          />
        );
      })}
    </Section>
  );
}

export function EarlierReports({ report }: { report: QueuedReport }): ReactElement {
  const { earlierReports: reports, warningCount } = report;
  return (
    <Section title="This member’s history">
      {warningCount > 0 && <Exhibit caption="Warnings so far, on any account" text={String(warningCount)} />}
      {reports.length === 0 && <Exhibit caption="No other reports." />}
      {reports.map(({ id, reason, note, status, actions, createdAt }) => {
        return (
          <Exhibit
            key={id}
            caption={`${reasonLabels[reason]} · ${dayOf(createdAt)} · ${outcomeOf({ status, actions })}`}
            text={note}
          />
        );
      })}
    </Section>
  );
}
