import type { Person } from "@meetup/contract";
import type { ReactElement } from "react";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { MenuButton, type MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import type { MemberProps } from "@/navigation/types";
import { useAccount } from "@/features/account/hooks/useAccount";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { MemberRow } from "@/features/chat/components/MemberRow";
import { useChat } from "@/features/chat/hooks/useChats";
import { useLeaveGroup } from "@/features/chat/hooks/useLeaveGroup";
import { nameAndAge } from "@/features/chat/services/wording";

export function GroupMembersScreen({ navigation, route: { params } }: MemberProps<"GroupMembers">): ReactElement {
  const { conversationId } = params;
  const query = useChat(conversationId);
  const { profile } = useAccount();
  const leave = useLeaveGroup(conversationId);
  // Back in the chat the member learns what the block did: they have left the group, or are offered to.
  const safetyItems = useSafetyActions({ conversationId, onBlocked: () => navigation.goBack() });
  const members = query.isPlaceholderData ? undefined : query.data?.members;

  function menuFor(person: Person): MenuItem[] {
    const onPress = (): void => navigation.navigate("Person", { userId: person.id, groupId: conversationId });
    return [{ label: "View profile", icon: "person-outline", onPress }, ...safetyItems(person)];
  }

  const footer = members && (
    <Button kind="outline" label="Leave group" disabled={leave.disabled} onPress={leave.onPress} />
  );
  return (
    <Page title="Members" subtitle={query.data?.name} footer={footer}>
      {!members && <NotLoaded query={query} />}
      {members && <MemberRow photo={profile?.photos[0]} name="You" />}
      {members?.map((person) => (
        <MemberRow key={person.id} photo={person.photos[0]} name={nameAndAge(person)}>
          <MenuButton title={person.displayName} label={`More for ${person.displayName}`} items={menuFor(person)} />
        </MemberRow>
      ))}
    </Page>
  );
}
