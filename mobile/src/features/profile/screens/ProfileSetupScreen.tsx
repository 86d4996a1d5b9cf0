import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import type { SetupProps } from "@/navigation/types";
import { signOut } from "@/features/auth/services/signOut.service";
import { ProfileForm, SaveProfileButton } from "@/features/profile/components/ProfileForm";
import { useProfileForm } from "@/features/profile/hooks/useProfileForm";

export function ProfileSetupScreen({ navigation }: SetupProps<"ProfileSetup">): ReactElement {
  const form = useProfileForm();
  return (
    <Page
      root
      title="Your profile"
      actions={<Button kind="link" label="Sign out" onPress={signOut} />}
      footer={<SaveProfileButton form={form} label="Save profile" />}
    >
      <ProfileForm form={form} />
      <Button kind="link" label="Delete account" onPress={() => navigation.navigate("DeleteAccount")} />
    </Page>
  );
}
