import { id as validId, type HoldRule } from "@meetup/contract";
import { sql } from "../../infrastructure/database";
import { Refusal } from "../../infrastructure/refusal";
import type { Services } from "../../infrastructure/services";
import { openVenue, ruleOn, setListed, subjectsOfEvent, type Draft } from "../catalogue";
import { isKnownSource } from "../importing";
import { act, changedMeanwhile } from "./acting";

async function subjectsOf(draft: Draft, { scope, id }: HoldRule): Promise<string[]> {
  const uuid = validId.safeParse(id).data;
  if (scope === "show" && uuid) return subjectsOfEvent(draft, scope, uuid);
  if (scope === "venue" && uuid) return [(await openVenue(draft, uuid)).id];
  if (scope === "source" && (await isKnownSource(draft.tx, id))) return [id];
  throw new Refusal("not_found", `There is no such ${scope}.`);
}

export async function saveRule(
  services: Services,
  moderatorId: string,
  { seen, ...rule }: HoldRule & { seen?: boolean | null },
): Promise<void> {
  await act(services, moderatorId, async (draft) => {
    const { scope, id, listed } = rule;
    const subjects = await subjectsOf(draft, rule);
    const stored = await draft.tx.one<Pick<HoldRule, "listed">>(
      sql`SELECT ${ruleOn(scope, sql`${subjects}`)} AS listed`,
    );
    if (seen !== undefined && stored.listed !== seen && stored.listed !== listed) throw changedMeanwhile(["listed"]);
    await setListed(draft, scope, subjects, listed);
    return { action: `rule_on_${scope}`, subject: id, detail: `listed=${listed}` };
  });
}
