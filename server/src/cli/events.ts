import { id as eventId } from "@meetup/contract";
import { Editor, eraseEvent, setTakenDown, type Draft } from "../features/catalogue";
import { IMAGE_SWEEP_JOB } from "../features/importing";
import { Refusal } from "../infrastructure/refusal";
import { requestJob } from "../infrastructure/schedule";
import { withDatabase } from "./database";
import { CommandFailure } from "./failure";

const ACTIONS = {
  hide: { act: (draft, id) => setTakenDown(draft, id, true), done: "is taken down. No import brings it back." },
  show: { act: (draft, id) => setTakenDown(draft, id, false), done: "is restored." },
  erase: { act: eraseEvent, done: "is taken down, and its text and picture are erased. No import brings it back." },
} satisfies Record<string, { act: (draft: Draft, id: string) => Promise<string>; done: string }>;

/** An id, or a link whose path ends with one. */
function idIn(typed: string): string | undefined {
  const path = URL.parse(typed.trim())?.pathname ?? typed.trim();
  return eventId.safeParse(path.split("/").findLast(Boolean)).data;
}

function refusalFor(typed: string, refusal?: Refusal): CommandFailure {
  const cause =
    refusal?.code === "conflict"
      ? `"${typed}" cannot be restored. ${refusal.message}`
      : `There is no event "${typed}". Give its id or its share link.`;
  return new CommandFailure(`${cause} Nothing was changed.`);
}

/** Changes all of the events, or none. */
export async function changeEvents(typedIds: string[], action: keyof typeof ACTIONS): Promise<void> {
  const { act, done } = ACTIONS[action];
  await withDatabase(async (db) => {
    const { result: titles } = await new Editor(db, () => new Date()).revise(async (draft) => {
      const titles: string[] = [];
      for (const typed of typedIds) {
        const id = idIn(typed);
        if (!id) throw refusalFor(typed);
        titles.push(
          await act(draft, id).catch((error: unknown) => {
            throw error instanceof Refusal ? refusalFor(typed, error) : error;
          }),
        );
      }
      return titles;
    });
    if (action === "erase") await requestJob(db, IMAGE_SWEEP_JOB);
    for (const title of titles) console.log(`"${title}" ${done}`);
  });
}
