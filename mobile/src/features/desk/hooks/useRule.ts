import type { HoldRule } from "@meetup/contract";
import { useAction } from "@/hooks/useAction";
import { ask } from "@/services/questions";
import { saveRule } from "@/features/desk/services/desk.service";

type NamedRule = HoldRule & { name: string };
type RuleControl = { disabled: boolean; choose: (rule: NamedRule, listed: boolean | null) => void };

const CONSEQUENCE = {
  Hold: "All its events leave the list, future ones too. Members who marked one are told.",
  List: "All its events are listed, future ones too, even those that seem to be for children or sensitive.",
};

/** Holds or lists a show, a venue or a source, after a question. */
export function useRule(): RuleControl {
  const { run, disabled } = useAction(saveRule);

  async function choose({ scope, id, name, listed: seen }: NamedRule, listed: boolean | null): Promise<void> {
    const verb = listed ? "List" : "Hold";
    if (listed === seen) return;
    if (
      listed === null ||
      (await ask({ title: `${verb} all of ${name}?`, text: CONSEQUENCE[verb], yes: `${verb} all` }))
    )
      run({ scope, id, listed, seen });
  }

  return { disabled, choose: (rule, listed) => void choose(rule, listed) };
}
