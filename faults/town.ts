import { routes } from "@meetup/contract";
import { addCrowd } from "../server/testing/crowd";
import { matchUp } from "../server/testing/matching";
import { startTestServer } from "../server/testing/testServer";

const MEMBERS = 1000;
const ABSENT_MEMBERS = 20;
const OTHER_EVENTS = 10;

async function mapInTens<Item, Result>(items: Item[], work: (item: Item, place: number) => Promise<Result>) {
  const results: Result[] = [];
  for (let first = 0; first < items.length; first += 10) {
    results.push(...(await Promise.all(items.slice(first, first + 10).map((item, n) => work(item, first + n)))));
  }
  return results;
}

/** Members in matched pairs at one party. The first few also have a match who never opens the app. */
export async function settleTown(databaseUrl: string) {
  const server = await startTestServer({ databaseUrl });
  try {
    const partyId = await server.addEvent();
    const eventIds = await Promise.all(
      Array.from({ length: OTHER_EVENTS }, (_, n) => server.addEvent({ title: `Evening ${n}` })),
    );
    const [crowd, absent] = [await addCrowd(server, partyId, MEMBERS), await addCrowd(server, partyId, ABSENT_MEMBERS)];
    await mapInTens(crowd, (member) => member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } }));
    const pairs = await mapInTens(
      crowd.filter((_, n) => n % 2 === 0),
      (member, pair) => matchUp(member, crowd[pair * 2 + 1]!, partyId),
    );
    const absentMatches = await mapInTens(absent, (member, n) => matchUp(member, crowd[n]!, partyId));
    return {
      settledAt: new Date(),
      partyId,
      eventIds,
      members: crowd.map(({ id, sessionToken }, n) => ({ id, sessionToken, chatId: pairs[n >> 1]!.conversationId })),
      absent: absent.map(({ id, sessionToken }, n) => ({
        sessionToken,
        email: `${id}@example.org`,
        chatId: absentMatches[n]!.conversationId,
      })),
    };
  } finally {
    await server.stop();
  }
}

export type Town = Awaited<ReturnType<typeof settleTown>>;
