import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { PageLinks } from "@/features/auth/components/PageLinks";
import { signOut } from "@/features/auth/services/signOut.service";

const WORDS = {
  underage: {
    title: "This app is for adults",
    text: "You must be 18 or older to use it, so you have been signed out.",
  },
  suspended: {
    title: "This account is suspended",
    text: "You have been signed out. Contact us if you think this is a mistake.",
  },
};

export function RefusedScreen({ reason }: { reason: keyof typeof WORDS }): ReactElement {
  return (
    <Page footer={<Button kind="outline" label="Back to start" onPress={signOut} />}>
      <Blank icon="hand-left-outline" {...WORDS[reason]}>
        <PageLinks pages={reason === "suspended" ? ["Contact", "Delete account"] : ["Contact"]} />
      </Blank>
    </Page>
  );
}
