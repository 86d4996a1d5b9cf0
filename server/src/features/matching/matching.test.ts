import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";

async function twoAtAnEvent() {
  const server = await testServer();
  const [eventId, ada, ben] = await Promise.all([
    server.addEvent(),
    server.addMember({ displayName: "Ada" }),
    server.addMember({ displayName: "Ben", tags: ["jazz", "dogs", "wine"] }),
  ]);
  await Promise.all([mark(ada, eventId), mark(ben, eventId)]);
  return { server, eventId, ada, ben };
}

const matchesOf = async (member, query = {}) => (await member.call(routes.listMatches, { query })).items;

test("a mutual like makes one match, which both hear of and both list", async () => {
  const { eventId, ada, ben } = await twoAtAnEvent();
  const [adaSocket, benSocket] = await Promise.all([ada.connect(), ben.connect()]);
  expect(await wholeDeck(ada, eventId)).toEqual([ben.id]);
  expect(await decide(ben, "like", ada, eventId)).toBeNull();
  const match = (await decide(ada, "like", ben, eventId))!;

  expect(match).toMatchObject({
    eventId,
    event: { title: "Jazz Night" },
    person: { id: ben.id, sharedTags: ["jazz"] },
  });
  expect(await adaSocket.next("match:new")).toEqual(match);
  const bensMatch = await benSocket.next("match:new");
  expect(bensMatch).toMatchObject({ id: match.id, conversationId: match.conversationId, person: { id: ada.id } });
  expect(await matchesOf(ada)).toEqual([match]);
  expect(await matchesOf(ben)).toEqual([bensMatch]);
});

test("unmatching closes the chat for both, and the two never meet again on that event", async () => {
  const { eventId, ada, ben } = await twoAtAnEvent();
  const { id, conversationId } = await matchUp(ada, ben, eventId);
  const sockets = await Promise.all([ada.connect(), ben.connect()]);
  await ada.call(routes.unmatch, { params: { id } });

  for (const socket of sockets) expect(await socket.next("conversation:closed")).toEqual({ conversationId });
  for (const member of [ada, ben]) {
    expect(await matchesOf(member)).toEqual([]);
    expect(await wholeDeck(member, eventId)).toEqual([]);
  }
  await decide(ada, "like", ben, eventId);
  expect(await decide(ben, "like", ada, eventId)).toBeNull();
});
