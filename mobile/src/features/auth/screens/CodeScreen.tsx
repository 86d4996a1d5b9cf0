import { bounds, signInCode } from "@meetup/contract";
import { useEffect, useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import { useSubmit } from "@/hooks/useSubmit";
import type { SignInProps } from "@/navigation/types";
import { showToast } from "@/services/toasts";
import { useService } from "@/features/auth/hooks/useService";
import { requestCode, verifyCode } from "@/features/auth/services/signIn.service";

export function CodeScreen({ route }: SignInProps<"Code">): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState("");
  const { demo } = useService();
  const verify = useSubmit({ email, code }, verifyCode, { shownFields: ["code"] });
  const resend = useAction(requestCode, { onSuccess: () => showToast("We sent a new code.") });
  const { run: submit } = verify;

  useEffect(() => {
    if (signInCode.safeParse(code).success) submit();
  }, [code, submit]);

  return (
    <Page
      title="Check your e-mail"
      footer={<Button label="Continue" busy={verify.busy} disabled={verify.disabled} onPress={() => submit()} />}
    >
      <Copy>
        We sent a code to <Copy variant="strong">{email}</Copy>. It works for {bounds.signInCode.minutes} minutes.
      </Copy>
      <TextField
        label={`${bounds.signInCode.digits}-digit code`}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => submit()}
        error={verify.fields.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {demo && <Notice title="This is a demo" text="The code is printed in the terminal where the server runs." />}
      <Button
        kind="link"
        label="Send a new code"
        busy={resend.busy}
        disabled={resend.disabled}
        onPress={() => resend.run({ email })}
      />
    </Page>
  );
}
