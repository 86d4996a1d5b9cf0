import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer, WAITING_AT_LOCKS, type TestServer } from "../../../testing";
import { merge } from "../../../testing/catalogue";
import { addCrowd } from "../../../testing/crowd";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";
import { addModerator, block, suspend } from "../../../testing/safety";
import { sql, type Sql } from "../../infrastructure/database";

const count = async ({ db }: TestServer, rows: Sql) =>
  (await db.one<{ count: number }>(sql`SELECT count(*) FROM ${rows}`)).count;

/** Stalls `first` half-way on what `obstacle` locks, starts `second`, and lets go only once that is waiting too. */
async function overlap<Result>(
  server: TestServer,
  obstacle: Sql,
  first: () => Promise<unknown>,
  second: () => Promise<Result>,
) {
  const waiting = (requests: number) =>
    expect
      .poll(
        () => count(server, sql`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`),
        { timeout: 30_000 },
      )
      .toBe(requests);
  const started = await server.db.transaction(async (tx) => {
    await tx.run(obstacle);
    const stalled = first();
    await waiting(1);
    const overlapping = second();
    await waiting(2);
    return [stalled, overlapping] as const;
  });
  return (await Promise.all(started))[1];
}

async function benLikesAda() {
  const server = await testServer(WAITING_AT_LOCKS);
  const [eventId, ada, ben] = await Promise.all([
    server.addEvent(),
    server.addMember({ gender: "woman" }),
    server.addMember(),
  ]);
  await Promise.all([mark(ada, eventId), mark(ben, eventId)]);
  await decide(ben, "like", ada, eventId);
  return { server, eventId, ada, ben };
}

type Scene = Awaited<ReturnType<typeof benLikesAda>>;

const THE_COUNT = sql`SELECT FROM count_backlog FOR NO KEY UPDATE`;
const THE_CHAT = sql`LOCK conversations IN SHARE MODE`;
const becomeSelective = (member, showMe) =>
  member.call(routes.saveProfile, { body: { ...member.profile, showMe, onlyPeopleIWouldSee: true } });

const departures: [string, Sql, (scene: Scene) => Promise<unknown>][] = [
  ["unmarks", THE_COUNT, ({ ben, eventId }) => ben.call(routes.unmarkEvent, { params: { id: eventId } })],
  ["hides from them", THE_COUNT, ({ ben }) => becomeSelective(ben, "men")],
  ["blocks them", sql`LOCK blocked_identities IN SHARE MODE`, ({ ben, ada }) => block(ben, ada)],
  ["is suspended", THE_COUNT, async ({ server, ben }) => suspend(server, await addModerator(server), ben)],
  ["deletes their account", THE_COUNT, ({ ben }) => ben.call(routes.deleteAccount)],
];

test("200 pairs who like each other at the same instant, on two servers, make exactly 200 matches", async () => {
  const server = await testServer();
  const second = await testServer({ databaseUrl: server.db.url });
  const eventId = await server.addEvent();
  const [here, there] = [await addCrowd(server, eventId, 200), await addCrowd(second, eventId, 200)];
  const replies = await Promise.all(
    here.map((one, pair) =>
      Promise.all([decide(one, "like", there[pair], eventId), decide(there[pair], "like", one, eventId)]),
    ),
  );
  expect(replies.map((pair) => pair.filter(Boolean).length)).toEqual(here.map(() => 1));
  expect([await count(server, sql`matches`), await count(server, sql`conversations`)]).toEqual([200, 200]);
});

test.each(departures)("a like makes no match while the other %s", async (_, obstacle, depart) => {
  const scene = await benLikesAda();
  const { server, eventId, ada, ben } = scene;
  expect(
    await overlap(
      server,
      obstacle,
      () => depart(scene),
      () => decide(ada, "like", ben, eventId),
    ),
  ).toBeNull();
  expect(await count(server, sql`matches`)).toBe(0);
  expect(await count(server, sql`swipes WHERE from_user_id = ${ada.id}`)).toBe(0);
});

test.each(departures.slice(2))(
  "a match that is being made does not outlast it when the other %s",
  async (_, __, depart) => {
    const scene = await benLikesAda();
    const { server, eventId, ada, ben } = scene;
    await overlap(
      server,
      THE_CHAT,
      () => decide(ada, "like", ben, eventId),
      () => depart(scene),
    );
    expect(await count(server, sql`matches`)).toBe(1);
    expect((await ada.call(routes.listMatches)).items).toEqual([]);
    expect((await ada.call(routes.listConversations)).items.filter(({ readOnly }) => !readOnly)).toEqual([]);
  },
);

test("a like is refused while its own member unmarks", async () => {
  const { server, eventId, ada, ben } = await benLikesAda();
  const params = { id: eventId };
  const like = () => ada.refused(routes.swipe, { params, body: { toUserId: ben.id, decision: "like" } });
  expect(await overlap(server, THE_COUNT, () => ada.call(routes.unmarkEvent, { params }), like)).toMatchObject({
    code: "interest_required",
  });
  expect(await count(server, sql`matches`)).toBe(0);
});

test("a like during an unmatch does not revive the match, here or on another event", async () => {
  const { server, eventId, ada, ben } = await benLikesAda();
  const elsewhere = await server.addEvent();
  await Promise.all([mark(ada, elsewhere), mark(ben, elsewhere)]);
  const { id } = await matchUp(ben, ada, eventId);
  const unmatch = () => ada.call(routes.unmatch, { params: { id } });
  expect(await overlap(server, THE_CHAT, unmatch, () => decide(ben, "like", ada, elsewhere))).toBeNull();
  expect(await decide(ada, "like", ben, eventId)).toBeNull();
  expect(await count(server, sql`matches WHERE status = 'active'`)).toBe(0);
});

test("a mark made while the profile changes carries the new profile", async () => {
  const { server, ada, ben } = await benLikesAda();
  const elsewhere = await server.addEvent();
  await overlap(
    server,
    THE_COUNT,
    () => becomeSelective(ben, "men"),
    () => mark(ben, elsewhere),
  );
  await mark(ada, elsewhere);
  expect(await wholeDeck(ada, elsewhere)).toEqual([]);
});

test("a match that is being made follows its event into a merge", async () => {
  const { server, eventId, ada, ben } = await benLikesAda();
  const kept = await server.addEvent();
  const merging = () => merge(server, eventId, kept);
  await overlap(server, THE_CHAT, () => decide(ada, "like", ben, eventId), merging);
  expect((await ada.call(routes.listMatches)).items).toMatchObject([{ eventId: kept }]);
});

test("a storm of likes, unmarks, unmatches, blocks and deletions leaves matches, likes, chats and counts in step", async () => {
  const server = await testServer();
  const eventIds = [await server.addEvent(), await server.addEvent()];
  const crowd = await addCrowd(server, eventIds[0], 12);
  await Promise.all(crowd.map((member) => mark(member, eventIds[1])));
  const statuses = new Set<number>();

  await Promise.all(
    crowd.map(async (member, number) => {
      const send = async (route, input?) => {
        const response = await member.send(route, input);
        statuses.add(response.status);
        return response.json().catch(() => ({}));
      };
      for (let step = 1; step <= 33; step++) {
        const other = crowd[(number + 1 + (step % 11)) % 12];
        const params = { id: eventIds[(step + number) % 2] };
        const { match } = await send(routes.swipe, { params, body: { toUserId: other.id, decision: "like" } });
        if (match && step % 2) await send(routes.unmatch, { params: { id: match.id } });
        if (step % 7 === 0) await send(routes.unmarkEvent, { params });
        if (step % 7 === 2) await send(routes.markEvent, { params, body: { kind: "going" } });
        if (step === 9 + number) await send(routes.block, { params: { userId: other.id } });
        if (step === 20 && number < 2) return send(routes.deleteAccount);
      }
    }),
  );

  expect(Math.max(...statuses)).toBeLessThan(500);
  const pairs = (query: Sql) => server.db.many(sql`SELECT * FROM (${query}) found (one, other) ORDER BY 1, 2`);
  const active = await pairs(sql`SELECT user_a, user_b FROM matches WHERE status = 'active'`);
  expect(active).not.toEqual([]);
  expect(
    await pairs(sql`
    SELECT from_user_id, to_user_id FROM swipes WHERE from_user_id < to_user_id INTERSECT SELECT to_user_id, from_user_id FROM swipes`),
  ).toEqual(active);
  expect(
    await pairs(sql`
    SELECT user_a, user_b FROM matches m JOIN conversations ON match_id = m.id WHERE closed_at IS NULL AND user_a < user_b`),
  ).toEqual(active);
  expect(
    await count(
      server,
      sql`swipes JOIN blocks ON (blocker_id, blocked_id) IN ((from_user_id, to_user_id), (to_user_id, from_user_id))`,
    ),
  ).toBe(0);
  expect(
    await count(
      server,
      sql`events WHERE interested_count <> (SELECT count(*) FROM event_interests WHERE event_id = id)`,
    ),
  ).toBe(0);
});
