import { bounds, signInCode } from "@meetup/contract";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { TextField } from "@/components/ui/TextField";
import { useAction } from "@/hooks/useAction";
import type { SignInProps } from "@/navigation/types";
import { showToast } from "@/services/toasts";
import { useIsDemo } from "@/features/auth/hooks/useIsDemo";
import { requestCode, verifyCode } from "@/features/auth/services/signIn.service";

export function CodeScreen({ route }: SignInProps<"Code">): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState("");
  const demo = useIsDemo();
  const verify = useAction(verifyCode, { shownFields: ["code"] });
  const resend = useAction(requestCode, { onSuccess: () => showToast("We sent a new code.") });
  const submit = (typed: string): void => (verify.busy ? undefined : verify.run({ email, code: typed }));

  function type(typed: string): void {
    setCode(typed);
    if (signInCode.safeParse(typed).success) submit(typed);
  }

  return (
    <Page
      title="Check your e-mail"
      footer={<Button label="Continue" busy={verify.busy} disabled={verify.disabled} onPress={() => submit(code)} />}
    >
      <Copy>
        We sent a code to <Copy variant="strong">{email}</Copy>. It works for {bounds.signInCode.minutes} minutes.
      </Copy>
      <TextField
        label={`${bounds.signInCode.digits}-digit code`}
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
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
        onPress={() => resend.run(email)}
      />
    </Page>
  );
}
