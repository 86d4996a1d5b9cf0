import { bounds, codePoints, reportReason, routes, type ReportReason } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Labelled } from "@/components/ui/Labelled";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { ReportSent } from "@/features/safety/components/ReportSent";
import { sendReport } from "@/features/safety/services/safety.service";
import { reasonLabels } from "@/features/safety/services/wording";

const QUESTION = "What is wrong?";

export function ReportScreen({ route }: MemberProps<"Report">): ReactElement {
  const { targetId, name = "this person", conversationId } = route.params;
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState("");
  const [sent, setSent] = useState(false);
  const send = useAction(sendReport, { onSuccess: () => setSent(true) });
  const noteError = routes.report.body.shape.note.safeParse(note).error?.issues[0]?.message;
  useLeaveGuard(!sent && note.trim() !== "");

  if (sent) return <ReportSent person={{ id: targetId, displayName: name }} />;

  const footer = (
    <Button
      label="Send report"
      busy={send.busy}
      disabled={send.disabled || !reason || noteError !== undefined}
      onPress={() => reason && send.run({ targetId, reason, note, conversationId })}
    />
  );
  const evidence = conversationId ? "Recent messages between the two of you go to the moderators. " : "";
  return (
    <Page title={`Report ${name}`} footer={footer}>
      <Labelled label={QUESTION}>
        <Section>
          <View role="radiogroup" aria-label={QUESTION}>
            {reportReason.options.map((option) => (
              <CheckRow
                key={option}
                role="radio"
                label={reasonLabels[option]}
                checked={option === reason}
                onPress={() => setReason(option)}
              />
            ))}
          </View>
        </Section>
      </Labelled>
      <TextField
        label="Note (optional)"
        multiline
        value={note}
        onChangeText={setNote}
        hint={`${codePoints(note)} of ${bounds.reportNote}`}
        error={noteError}
      />
      <Notice
        icon="lock-closed-outline"
        text={`${evidence}The person will not learn who reported them. In danger, call your local emergency number.`}
      />
    </Page>
  );
}
