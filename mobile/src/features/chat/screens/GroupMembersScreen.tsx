import type { Person } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { NotLoaded } from "@/components/feedback/Loaded";
import { Button } from "@/components/ui/Button";
import { MenuButton, type MenuItem } from "@/components/ui/MenuButton";
import { Page } from "@/components/ui/Page";
import type { MemberProps } from "@/navigation/types";
import { useSafetyActions } from "@/features/safety/hooks/useSafetyActions";
import { MemberLine } from "@/features/chat/components/MemberLine";
import { useChat } from "@/features/chat/hooks/useChats";
import { useLeaveGroup } from "@/features/chat/hooks/useLeaveGroup";

export function GroupMembersScreen({ navigation, route: { params } }: MemberProps<"GroupMembers">): ReactElement {
  const { conversationId } = params;
  const query = useChat(conversationId);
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
      {members?.length === 0 && <Blank icon="people-outline" title="Only you are left" />}
      {members?.map((person) => (
        <MemberLine key={person.id} person={person}>
          <MenuButton title={person.displayName} label={`More for ${person.displayName}`} items={menuFor(person)} />
        </MemberLine>
      ))}
    </Page>
  );
}
