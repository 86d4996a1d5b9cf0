import { ageOn, fieldErrors, routes, type FieldErrors } from "@meetup/contract";
import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Copy } from "@/components/ui/Copy";
import { Labelled } from "@/components/ui/Labelled";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { PageLinks } from "@/features/auth/components/PageLinks";
import { signOut } from "@/features/auth/services/signIn.service";
import { BirthDateFields, type DateParts } from "@/features/account/components/BirthDateFields";
import { confirmAge } from "@/features/account/services/account.service";

export function AgeScreen(): ReactElement {
  const [parts, setParts] = useState<DateParts>({ day: "", month: "", year: "" });
  const [accepted, setAccepted] = useState(false);
  const [mistakes, setMistakes] = useState<FieldErrors>({});
  const save = useAction(confirmAge, { shownFields: ["birthDate"] });

  async function submit(): Promise<void> {
    const birthDate = `${parts.year}-${parts.month.padStart(2, "0")}-${parts.day.padStart(2, "0")}`;
    const { error } = routes.confirmAge.body.safeParse({ birthDate, acceptTerms: accepted });
    setMistakes(error ? fieldErrors(error) : {});
    if (error) return;
    // The server counts in UTC, and the age that is confirmed must be the one that it judges.
    const age = ageOn(birthDate, new Date().toISOString());
    const text = `You were born on ${dayjs(birthDate).format("D MMMM YYYY")}. This cannot be changed later.`;
    if (age < 0 || (await ask({ title: `Are you ${age}?`, text, yes: `Yes, I am ${age}`, no: "Change the date" })))
      save.run(birthDate);
  }

  return (
    <Page
      root
      title="Your date of birth"
      actions={<Button kind="link" label="Sign out" onPress={signOut} />}
      footer={<Button label="Continue" busy={save.busy} disabled={save.disabled} onPress={submit} />}
    >
      <Copy>Other members see your age, never the date.</Copy>
      <BirthDateFields parts={parts} onChange={setParts} error={mistakes.birthDate ?? save.fields.birthDate} />
      <Labelled error={accepted ? undefined : mistakes.acceptTerms}>
        <CheckRow
          label="I accept the terms and have read the privacy notice"
          checked={accepted}
          onPress={() => setAccepted(!accepted)}
        />
      </Labelled>
      <PageLinks pages={["Terms", "Privacy"]} />
    </Page>
  );
}
