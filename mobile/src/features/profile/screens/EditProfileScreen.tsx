import { useEffect, type ReactElement } from "react";
import { Page } from "@/components/ui/Page";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { ProfileForm, SaveProfileButton } from "@/features/profile/components/ProfileForm";
import { useProfileForm } from "@/features/profile/hooks/useProfileForm";

export function EditProfileScreen({ navigation }: MemberProps<"EditProfile">): ReactElement {
  const form = useProfileForm();
  useLeaveGuard(form.unsaved);
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  return (
    <Page title="Edit profile" footer={<SaveProfileButton form={form} label="Save changes" />}>
      <ProfileForm form={form} />
    </Page>
  );
}
