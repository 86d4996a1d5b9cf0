import { bounds, codePoints, reportReason } from "@meetup/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CheckRow } from "@/components/ui/CheckRow";
import { Copy } from "@/components/ui/Copy";
import { Labelled } from "@/components/ui/Labelled";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { ReportSent } from "@/features/safety/components/ReportSent";
import { useBlock } from "@/features/safety/hooks/useBlock";
import { useReportForm } from "@/features/safety/hooks/useReportForm";
import { reasonLabels } from "@/features/safety/services/wording";

const QUESTION = "What is wrong?";

export function ReportScreen({ route, navigation }: MemberProps<"Report">): ReactElement {
  const { targetId, name = "this person", conversationId, pickedMessage } = route.params;
  const messageIds = pickedMessage?.id ? [pickedMessage.id] : [];
  const { reason, setReason, note, setNote, noteError, send, sent } = useReportForm({
    targetId,
    conversationId,
    messageIds,
  });
  const leave = (): void => navigation.goBack();
  const { run: block, busy, disabled } = useBlock(leave);
  useLeaveGuard(!sent && note.trim() !== "");

  if (sent) {
    const onBlock = (): void => block({ id: targetId, displayName: name });
    return <ReportSent name={name} busy={busy} disabled={disabled} onBlock={onBlock} onLeave={leave} />;
  }

  const footer = <Button label="Send report" busy={send.busy} disabled={send.disabled} onPress={() => send.run()} />;
  const evidence = `Their profile as it is now${conversationId ? " and messages between the two of you go" : " goes"} to the moderators. `;
  return (
    <Page title={`Report ${name}`} footer={footer}>
      {pickedMessage?.text ? (
        <Labelled label="The message that you picked">
          <Card>
            <Copy numberOfLines={4}>{pickedMessage.text}</Copy>
          </Card>
        </Labelled>
      ) : null}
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
