import { bounds, flagReason, type FlagReason } from "@meetup/contract";
import { useEffect, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Labelled } from "@/components/ui/Labelled";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useSubmit } from "@/hooks/useSubmit";
import type { MemberProps } from "@/navigation/types";
import { showToast } from "@/services/toasts";
import { flagEvent } from "@/features/desk/services/desk.service";
import { FLAG_REASONS } from "@/features/desk/services/wording";

const QUESTION = "What is the matter?";

export function FlagEventScreen({ route, navigation }: MemberProps<"FlagEvent">): ReactElement {
  const [reason, setReason] = useState<FlagReason>();
  const [note, setNote] = useState("");
  const [sent, setSent] = useState(false);
  const send = useSubmit({ reason, note }, (flag) => flagEvent(route.params.eventId, flag), {
    shownFields: ["reason", "note"],
    onSuccess: () => setSent(true),
  });
  useLeaveGuard(!sent && note.trim() !== "");
  useEffect(() => {
    if (!sent) return;
    showToast("Thank you. Our team will take a look.");
    navigation.goBack();
  }, [sent, navigation]);

  return (
    <Page
      title="Flag this event"
      footer={<Button label="Send" busy={send.busy} disabled={send.disabled} onPress={() => send.run()} />}
    >
      <Labelled label={QUESTION} error={send.fields.reason}>
        <Section>
          <View role="radiogroup" aria-label={QUESTION}>
            {flagReason.options.map((value) => (
              <CheckRow
                key={value}
                role="radio"
                label={FLAG_REASONS[value]}
                checked={value === reason}
                onPress={() => setReason(value)}
              />
            ))}
          </View>
        </Section>
      </Labelled>
      <TextField
        label="Note (optional)"
        hint="If you know what is right, tell us."
        multiline
        value={note}
        error={send.fields.note}
        onChangeText={setNote}
      />
      <Notice
        text={`The event stays listed while we check, and your name is not shown. You can flag ${bounds.flagsPerDay} events a day.`}
      />
    </Page>
  );
}
