import type { EvidenceMessage, QueuedReport } from "@meetup/contract";
import type { ReactElement } from "react";
import { Section } from "@/components/ui/Section";
import { dayOf, momentOf, reasonLabels } from "@/features/safety/services/wording";
import type { Decision } from "@/features/moderation/hooks/useDecision";
import { Exhibit } from "./Exhibit";
import { statusLabels } from "./ReportSummary";

export function EvidenceList({ messages, decide, disabled }: { messages: EvidenceMessage[] } & Decision): ReactElement {
  return (
    <Section title="Messages">
      {messages.length === 0 && <Exhibit caption="None came with this report." />}
      {messages.map(({ id, senderName, fromTarget, text, removed, createdAt }) => {
        const onPress = (): void => decide({ action: "remove_text", field: "message", messageId: id });
        return (
          <Exhibit
            key={id}
            caption={`${senderName}${fromTarget ? "" : " (reporter)"} · ${momentOf(createdAt)}${removed ? " · Removed" : ""}`}
            text={text}
            removal={fromTarget && !removed ? { label: "Remove message", disabled, onPress } : undefined}
          />
        );
      })}
    </Section>
  );
}

export function EarlierReports({ reports }: { reports: QueuedReport["earlierReports"] }): ReactElement {
  return (
    <Section title="Other reports about this member">
      {reports.length === 0 && <Exhibit caption="None." />}
      {reports.map(({ id, reason, note, status, actions, createdAt }) => {
        const taken = status === "actioned" ? `: ${actions.join(", ").replaceAll("_", " ")}` : "";
        return (
          <Exhibit
            key={id}
            caption={`${reasonLabels[reason]} · ${dayOf(createdAt)} · ${statusLabels[status]}${taken}`}
            text={note}
          />
        );
      })}
    </Section>
  );
}
