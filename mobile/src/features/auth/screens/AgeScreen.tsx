import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { CheckRow } from "@/components/ui/CheckRow";
import { Copy } from "@/components/ui/Copy";
import { Labelled } from "@/components/ui/Labelled";
import { Page } from "@/components/ui/Page";
import { useSubmit } from "@/hooks/useSubmit";
import type { SetupProps } from "@/navigation/types";
import { PageLinks } from "@/features/auth/components/PageLinks";
import { signOut } from "@/features/auth/services/signOut.service";
import { BirthDateFields, type DateParts } from "@/features/auth/components/BirthDateFields";
import { confirmAge } from "@/features/account/services/account.service";

export function AgeScreen({ navigation }: SetupProps<"Age">): ReactElement {
  const [parts, setParts] = useState<DateParts>({ day: "", month: "", year: "" });
  const [accepted, setAccepted] = useState(false);
  const birthDate = `${parts.year}-${parts.month.padStart(2, "0")}-${parts.day.padStart(2, "0")}`;
  const save = useSubmit({ birthDate, acceptTerms: accepted }, confirmAge, {
    shownFields: ["birthDate", "acceptTerms"],
  });

  return (
    <Page
      root
      title="Your date of birth"
      actions={<Button kind="link" label="Sign out" onPress={signOut} />}
      footer={<Button label="Continue" busy={save.busy} disabled={save.disabled} onPress={() => save.run()} />}
    >
      <Copy>Other members see your age, never the date.</Copy>
      <BirthDateFields parts={parts} onChange={setParts} error={save.fields.birthDate} />
      <Labelled error={save.fields.acceptTerms}>
        <CheckRow
          label="I accept the terms and have read the privacy notice"
          checked={accepted}
          onPress={() => setAccepted(!accepted)}
        />
      </Labelled>
      <PageLinks pages={["Terms", "Privacy"]} />
      <Button kind="link" label="Delete account" onPress={() => navigation.navigate("DeleteAccount")} />
    </Page>
  );
}
