import type { BlockedMember } from "@meetup/contract";
import type { ReactElement } from "react";
import { Blank } from "@/components/feedback/Blank";
import { PagedList } from "@/components/feedback/PagedList";
import { Page } from "@/components/ui/Page";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { UndoCard } from "@/features/safety/components/UndoCard";
import { useBlockedMembers } from "@/features/safety/hooks/useSafetyLists";
import { unblockMember } from "@/features/safety/services/safety.service";

export function BlockedScreen(): ReactElement {
  const blocked = useBlockedMembers();
  const unblock = useAction(unblockMember);

  async function askToUnblock({ id, displayName }: BlockedMember): Promise<void> {
    const text = "You may see each other at events again. An earlier match does not come back.";
    if (await ask({ title: `Unblock ${displayName}?`, text, yes: "Unblock" })) unblock.run(id);
  }

  return (
    <Page title="Blocked">
      <PagedList
        query={blocked}
        empty={
          <Blank
            icon="ban-outline"
            title="Nobody is blocked"
            text="Block is in the menu of every card, profile and chat."
          />
        }
      >
        {(member) => (
          <UndoCard
            key={member.id}
            name={member.displayName}
            verb="Unblock"
            disabled={unblock.disabled}
            onUndo={() => void askToUnblock(member)}
          />
        )}
      </PagedList>
    </Page>
  );
}
