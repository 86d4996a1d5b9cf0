import { useEffect, type ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Page } from "@/components/ui/Page";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import type { MemberProps } from "@/navigation/types";
import { useFreshAccount } from "@/features/account/hooks/useAccount";
import { ProfileForm, SaveProfileButton } from "@/features/profile/components/ProfileForm";
import { useProfileForm } from "@/features/profile/hooks/useProfileForm";
import { discardProfileEdits } from "@/features/profile/services/profileDraft";

export function EditProfileScreen({ navigation }: MemberProps<"EditProfile">): ReactElement {
  const { query, fresh } = useFreshAccount();
  const form = useProfileForm();
  useLeaveGuard(fresh && form.unsaved, discardProfileEdits);
  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  return (
    <Page title="Edit profile" footer={fresh && <SaveProfileButton form={form} label="Save changes" />}>
      {fresh ? <ProfileForm form={form} /> : <NotLoaded query={query} />}
    </Page>
  );
}
