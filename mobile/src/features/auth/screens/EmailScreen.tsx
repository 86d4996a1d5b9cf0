import { useState, type ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Copy } from "@/components/ui/Copy";
import { Notice } from "@/components/ui/Notice";
import { Page } from "@/components/ui/Page";
import { TextField } from "@/components/ui/TextField";
import { useSubmit } from "@/hooks/useSubmit";
import type { SignInProps } from "@/navigation/types";
import { failedWith } from "@/services/api/apiError";
import { useService } from "@/features/auth/hooks/useService";
import { requestCode } from "@/features/auth/services/signIn.service";

export function EmailScreen({ navigation, route }: SignInProps<"Email">): ReactElement {
  const [email, setEmail] = useState("");
  const { demo } = useService();
  const [limitedFor, setLimitedFor] = useState<string>();
  const request = useSubmit({ email }, requestCode, {
    shownFields: ["email"],
    onSuccess: (sentTo) => navigation.navigate("Code", { email: sentTo }),
    onError: (error) => failedWith(error, "rate_limited") && setLimitedFor(email),
  });
  const submit = (): void => request.run();

  return (
    <Page
      title={route.params.returning ? "Sign in" : "Sign up"}
      footer={<Button label="Send code" busy={request.busy} disabled={request.disabled} onPress={submit} />}
    >
      <Copy>We will e-mail you a code. There is no password, and other members never see your address.</Copy>
      <TextField
        label="E-mail address"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submit}
        error={request.fields.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      {limitedFor === email && (
        <Button
          kind="outline"
          label="Enter the code I have"
          onPress={() => navigation.navigate("Code", { email: email.trim() })}
        />
      )}
      {demo && <Notice title="This is a demo" text="Any address works, such as you@example.org. No mail is sent." />}
    </Page>
  );
}
