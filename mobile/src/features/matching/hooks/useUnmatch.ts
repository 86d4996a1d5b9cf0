import type { Person } from "@meetup/contract";
import type { MenuItem } from "@/components/ui/MenuButton";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { askToBlock, useBlock } from "@/features/safety/hooks/useBlock";
import { endMatch } from "@/features/matching/services/matches.service";

type Ending = { matchId: string; person: Pick<Person, "id" | "displayName"> };

/** Gives the "Unmatch" row of a menu for any match. The row asks first, and offers to block afterwards. */
export function useUnmatch(onUnmatched?: () => void): (ending: Ending) => MenuItem {
  const block = useBlock();
  const unmatch = useAction(({ matchId }: Ending) => endMatch(matchId), {
    onSuccess: (_, { person }) => {
      onUnmatched?.();
      void askToBlock(person, { offered: true }).then((agreed) => agreed && block.run(person));
    },
  });

  async function confirm(ending: Ending): Promise<void> {
    const agreed = await ask({
      title: `Unmatch ${ending.person.displayName}?`,
      text: "Your chat closes for both of you, and you will not see each other at this event again.",
      yes: "Unmatch",
      danger: true,
    });
    if (agreed) unmatch.run(ending);
  }

  return (ending) => ({
    label: "Unmatch",
    icon: "heart-dislike-outline",
    disabled: unmatch.disabled,
    onPress: () => void confirm(ending),
  });
}
