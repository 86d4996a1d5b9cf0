import { setTimeout as pause } from "node:timers/promises";
import { routes } from "@meetup/contract";
import { photoForm, plainPicture } from "../server/testing/members";
import { violation } from "./findings";
import type { Phone } from "./phone";
import { anyOf, attempt, insist } from "./requests";
import type { Site } from "./site";
import type { Town } from "./town";

const MEAN_PAUSE_MS = 5000;
// Members like others among the nearest few, so that many likes are mutual and some cross in flight.
const CIRCLE = 10;

/** Every member acts at random until `stop`. The ledger holds what the servers acknowledged. */
export async function startLoad(site: Site, { partyId, eventIds }: Town, phones: Phone[]) {
  const picture = await plainPicture().jpeg().toBuffer();
  const ledger = {
    /** Each is "member:other". */
    likes: new Set<string>(),
    /** Each is "member:event". */
    marks: new Set<string>(),
    matchIds: new Set<string>(),
    photos: [] as { id: string; token: string }[],
    newcomerTokens: [] as string[],
  };

  async function like(phone: Phone, place: number) {
    const first = place - (place % CIRCLE);
    const others = phones.slice(first, first + CIRCLE).filter((_, n) => (first + n) >> 1 !== place >> 1);
    const otherId = anyOf(others).id;
    for (const { id } of await phone.like(partyId, otherId)) ledger.matchIds.add(id);
    ledger.likes.add(`${phone.id}:${otherId}`);
  }

  async function toggleMark({ id, sessionToken }: Phone) {
    const params = { id: anyOf(eventIds) };
    const key = `${id}:${params.id}`;
    if (ledger.marks.delete(key)) return insist(site, sessionToken, routes.unmarkEvent, { params });
    await insist(site, sessionToken, routes.markEvent, { params, body: { kind: "going" } });
    ledger.marks.add(key);
  }

  async function uploadPhoto({ sessionToken: token }: Phone) {
    const answer = await attempt(site, token, routes.uploadPhoto, { body: photoForm(picture) });
    if (answer) ledger.photos.push({ id: answer.reply.id, token });
  }

  async function signUp() {
    const email = `${crypto.randomUUID()}@example.org`;
    if (!(await attempt(site, undefined, routes.requestCode, { body: { email } }))) return;
    const subjects = site.subjectsTo(email);
    if (subjects.length !== 1) return violation(`an acknowledged code was mailed ${subjects.length} times`);
    const answer = await attempt(site, undefined, routes.verifyCode, {
      body: { email, code: subjects[0]!.slice(0, 6) },
    });
    if (answer) ledger.newcomerTokens.push(answer.reply.sessionToken);
  }

  type Action = (phone: Phone, place: number) => unknown;
  const percentages: [number, Action][] = [
    [35, (phone) => phone.write()],
    [15, like],
    [10, toggleMark],
    [15, ({ sessionToken }) => attempt(site, sessionToken, routes.listEvents)],
    [10, ({ sessionToken }) => attempt(site, sessionToken, routes.listPeople, { params: { id: partyId } })],
    [13, ({ sessionToken }) => attempt(site, sessionToken, routes.listConversations)],
    [1, uploadPhoto],
    [1, signUp],
  ];
  const actions = percentages.flatMap(([share, action]) => Array<Action>(share).fill(action));

  let running = true;
  const members = phones.map(async (phone, place) => {
    while (running) {
      await pause(Math.random() * 2 * MEAN_PAUSE_MS);
      await anyOf(actions)(phone, place);
    }
  });
  return {
    ledger,
    async stop() {
      running = false;
      await Promise.all(members);
    },
  };
}

export type Ledger = Awaited<ReturnType<typeof startLoad>>["ledger"];
