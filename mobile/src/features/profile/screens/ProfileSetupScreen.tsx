import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { signOut } from "@/features/auth/services/signIn.service";
import { ProfileForm, SaveProfileButton } from "@/features/profile/components/ProfileForm";
import { useProfileForm } from "@/features/profile/hooks/useProfileForm";

export function ProfileSetupScreen(): ReactElement {
  const form = useProfileForm();
  return (
    <Page
      root
      title="Your profile"
      actions={<Button kind="link" label="Sign out" onPress={signOut} />}
      footer={<SaveProfileButton form={form} label="Save profile" />}
    >
      <ProfileForm form={form} />
    </Page>
  );
}
