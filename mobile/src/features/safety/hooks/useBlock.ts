import { useAction, type Action } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { showToast } from "@/services/toasts";
import { blockMember } from "@/features/safety/services/safety.service";
import { WHAT_A_BLOCK_DOES } from "@/features/safety/services/wording";

export type Someone = { id: string; displayName: string };

/** Blocks at once. Ask first, with `askToBlock` or a screen's own words. */
export function useBlock(onBlocked?: (person: Someone) => void): Action<Someone> {
  return useAction((person: Someone) => blockMember(person.id), {
    onSuccess: (_, person) => {
      showToast(`You blocked ${person.displayName}.`);
      onBlocked?.(person);
    },
  });
}

/** `offered` words it for a member who did not ask, as after an unmatch. */
export function askToBlock({ displayName }: Someone, { offered = false } = {}): Promise<boolean> {
  const words = offered ? { title: `Block ${displayName} too?`, no: "Not now" } : { title: `Block ${displayName}?` };
  return ask({ ...words, text: WHAT_A_BLOCK_DOES, yes: "Block", danger: true });
}
