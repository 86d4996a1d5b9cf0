import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { addCrowd } from "../../../testing/crowd";
import { decide, mark, matchUp, wholeDeck } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { DAY } from "../../infrastructure/time";
import { deckOf } from ".";

test("an identity is dealt 600 people a day; those already dealt stay readable", async () => {
  const server = await testServer();
  const id = await server.addEvent({ starts_at: new Date(Date.now() + 10 * DAY) });
  await addCrowd(server, id, 700);
  const eve = await server.addMember({ email: "eve@example.org" });
  await mark(eve, id);
  const page = (cursor?: string | null) => ({ params: { id }, query: { cursor } });

  let cursor: string | null | undefined;
  for (let pages = 0; pages < 30; pages++) {
    const [read] = await Promise.all([1, 2].map(() => eve.call(routes.listPeople, page(cursor))));
    cursor = read!.nextCursor;
  }

  const refusal = { status: 429, message: expect.stringContaining("600") };
  expect(await eve.refused(routes.listPeople, page(cursor))).toMatchObject(refusal);
  expect(await server.db.many(sql`SELECT FROM dealt_cards`)).toHaveLength(600);
  expect((await eve.call(routes.listPeople, page())).items).toHaveLength(20);
  await eve.call(routes.deleteAccount);
  const again = await server.addMember({ email: "eve+2@example.org" });
  await mark(again, id);
  expect(await again.refused(routes.listPeople, page())).toMatchObject(refusal);
  await server.passTime(DAY);
  expect((await again.call(routes.listPeople, page())).items).toHaveLength(20);
});

/** Eve was dealt Ada's card on one event and unmarked it. Ada also goes to the last of five others. */
async function watched() {
  const server = await testServer();
  const [ada, eve, metAt] = await Promise.all([server.addMember(), server.addMember(), server.addEvent()]);
  const others = await Promise.all(Array.from({ length: 5 }, () => server.addEvent()));
  await Promise.all([mark(ada, metAt), mark(ada, others[4]!), mark(eve, metAt)]);
  const look = async () => [
    (await eve.send(routes.readPerson, { params: { id: ada.id } })).status,
    (await eve.send(routes.readPhoto, { params: { id: ada.profile.photoIds[0] } })).status,
  ];
  /** What `probe` gives while Eve has marked only one event, for each of the five. */
  async function probeEach<Answer>(probe: (eventId: string) => Promise<Answer>) {
    await eve.call(routes.unmarkEvent, { params: { id: metAt } });
    const answers: Answer[] = [];
    for (const id of others) {
      await mark(eve, id, { hidden: true });
      answers.push(await probe(id));
      await eve.call(routes.unmarkEvent, { params: { id } });
    }
    return answers;
  }
  return { server, ada, eve, metAt, others, look, probeEach };
}

test("a profile and its photos open only where the card was dealt, so marking events tells nothing", async () => {
  const { eve, metAt, look, probeEach } = await watched();
  expect(await look()).toEqual([404, 404]);
  await wholeDeck(eve, metAt);
  expect(await look()).toEqual([200, 200]);
  expect(await probeEach(look)).toEqual(Array(5).fill([404, 404]));
});

test("swipes and reports by id cannot search events for someone, while a dealt card always works", async () => {
  const bySwipes = await watched();
  const { ada, eve, others } = bySwipes;
  const stored = async (eventId: string) => {
    await decide(eve, "pass", ada, eventId);
    return (await eve.call(routes.exportAccount)).swipes.length;
  };
  expect(await bySwipes.probeEach(stored)).toEqual(Array(5).fill(0));
  await mark(eve, others[4]!);
  await wholeDeck(eve, others[4]!);
  expect(await stored(others[4]!)).toBe(1);

  const byReports = await watched();
  const body = { targetId: byReports.ada.id, reason: "spam" };
  const statuses = await byReports.probeEach(async () => (await byReports.eve.send(routes.report, { body })).status);
  expect(statuses).toEqual(Array(5).fill(404));
});

test("the misses left do not tell an event where she hides from one that she never marked", async () => {
  const { ada, eve, metAt, others } = await watched();
  await mark(ada, others[0]!, { hidden: true });
  for (const id of others.slice(0, 3)) {
    await mark(eve, id);
    await decide(eve, "pass", ada, id);
  }

  await decide(eve, "pass", ada, metAt);

  expect((await eve.call(routes.exportAccount)).swipes).toEqual([]);
});

test("a fresh mark has no new people, whose exact count would change with a block and so tell where she goes", async () => {
  const { eve, probeEach } = await watched();
  const newPeople = async () => (await eve.call(routes.listOwnEvents)).items[0]!.newPeople;
  expect(await probeEach(newPeople)).toEqual(Array(5).fill(0));
});

test("someone with no gender set does not see a member who shows herself only to one gender", async () => {
  const server = await testServer();
  const eventId = await server.addEvent();
  const [unset, woman] = await addCrowd(server, eventId, [{}, { gender: "woman" }]);
  const toWomen = await server.addMember({ gender: "woman", showMe: "women", onlyPeopleIWouldSee: true });
  const toAll = await server.addMember({ gender: "woman", showMe: "everyone", onlyPeopleIWouldSee: true });
  await Promise.all([mark(toWomen, eventId), mark(toAll, eventId)]);

  expect((await wholeDeck(unset!, eventId)).sort()).toEqual([woman!.id, toAll.id].sort());
  expect(await wholeDeck(woman!, eventId)).toContain(toWomen.id);
});

test("a hidden member's like shows her on every event that the two share, in the group picker too", async () => {
  const server = await testServer();
  const [ada, ben, first, second] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addEvent(),
    server.addEvent(),
  ]);
  for (const id of [first, second]) await Promise.all([mark(ada, id, { hidden: true }), mark(ben, id)]);
  await decide(ada, "like", ben, first);
  await ben.call(routes.unmarkEvent, { params: { id: first } });

  expect(await wholeDeck(ben, second)).toEqual([ada.id]);
  expect(await decide(ben, "like", ada, second)).not.toBeNull();
  expect((await ben.call(routes.listGroupCandidates, { params: { id: second } })).items).toMatchObject([
    { id: ada.id },
  ]);
});

test("deckOf counts the deck; unmarked, it leaves out a hidden admirer and ignores a narrow age range", async () => {
  const server = await testServer({ now: "2030-06-01T12:00:00Z" });
  const [eventId, elsewhere] = [await server.addEvent(), await server.addEvent()];
  const [thirty, fifty, matched, admirer] = await addCrowd(
    server,
    eventId,
    ["2000-01-01", "1980-01-01", "2000-01-01", "2000-01-01"].map((birthDate) => ({ birthDate })),
  );
  const viewer = await server.addMember({ minAge: 29, maxAge: 31 });
  await matchUp(viewer, matched!, elsewhere);
  await Promise.all([mark(admirer!, eventId, { hidden: true }), mark(admirer!, elsewhere)]);
  await decide(admirer!, "like", viewer, elsewhere);
  const counted = async () =>
    (
      await server.db.many<{ id: string }>(
        sql`SELECT user_id AS id FROM ${deckOf(viewer.id, eventId, server.services.clock())} deck`,
      )
    )
      .map(({ id }) => id)
      .sort();

  expect(await counted()).toEqual([thirty!.id, fifty!.id].sort());
  await mark(viewer, eventId);
  expect(await counted()).toEqual([thirty!.id, admirer!.id].sort());
  expect(await counted()).toEqual((await wholeDeck(viewer, eventId)).sort());
});
