import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useAccount } from "@/features/account/hooks/useAccount";
import { AccountNotices } from "@/features/safety/components/AccountNotices";
import { useModeratorDialog } from "@/features/safety/hooks/useModeratorDialog";

/** What moderators have done to the member's account, above every tab. */
export function AccountNoticeBar(): ReactElement {
  const navigation = useNavigation();
  const { underReview, profile, warnings, removals } = useAccount();
  useModeratorDialog(warnings[0] ?? removals[0]);
  return (
    <AccountNotices
      underReview={underReview}
      needsPhoto={profile?.photos.length === 0}
      onAddPhoto={() => navigation.navigate("EditProfile")}
    />
  );
}
