import { routes } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { addCrowd, numberedId, type Traits } from "../../../testing/crowd";
import { decide, mark, wholeDeck } from "../../../testing/matching";
import { DAY } from "../../infrastructure/time";

/** The ids and the day are fixed, so every run deals the same shuffles. */
async function crowdAtAnEvent(size: number, traitsOf: (number: number) => Traits = () => ({})) {
  const server = await testServer({ now: "2030-06-01T12:00:00Z" });
  const eventId = await server.addEvent({ id: numberedId(0) });
  const traits = Array.from({ length: size }, (_, number) => ({ id: numberedId(number), ...traitsOf(number) }));
  const pageOf = (member, cursor?: string | null) =>
    member.call(routes.listPeople, { params: { id: eventId }, query: { cursor } });
  return { server, eventId, pageOf, crowd: await addCrowd(server, eventId, traits) };
}

const idsOf = (people: { id: string }[]) => people.map(({ id }) => id);
const mean = (numbers: number[]) => numbers.reduce((sum, number) => sum + number) / numbers.length;

test("a card holds what a member may learn of another, and no more", async () => {
  const { server, eventId, pageOf, crowd } = await crowdAtAnEvent(1);
  const ben = await server.addMember({
    displayName: "Ben",
    bio: "Tuba.",
    gender: "man",
    tags: ["dogs", "film", "jazz"],
    birthDate: "2000-06-02",
  });
  await mark(ben, eventId, { kind: "interested" });
  expect((await pageOf(crowd[0])).items).toEqual([
    {
      id: ben.id,
      displayName: "Ben",
      age: 29,
      bio: "Tuba.",
      photos: ben.profile.photos,
      tags: ["dogs", "film", "jazz"],
      sharedTags: ["film", "jazz"],
      kind: "interested",
    },
  ]);
});

test("an age range includes both its ends, and follows birthdays", async () => {
  const births = ["2005-06-02", "2005-06-01", "1999-06-02", "1999-06-01"];
  const { server, eventId, crowd } = await crowdAtAnEvent(4, (number) => ({ birthDate: births[number] }));
  const ada = await server.addMember({ minAge: 25, maxAge: 30 });
  await mark(ada, eventId);
  expect((await wholeDeck(ada, eventId)).sort()).toEqual(idsOf(crowd.slice(1, 3)));
  await server.passTime(DAY);
  expect((await wholeDeck(ada, eventId)).sort()).toEqual(idsOf(crowd.slice(0, 2)));
});

test("hiding covers the profile and its photos too, until the hider likes the viewer", async () => {
  const { server, eventId, crowd } = await crowdAtAnEvent(1, () => ({ gender: "man" }));
  const [viewer] = crowd;
  const shy = await server.addMember();
  const selective = await server.addMember({ showMe: "women", onlyPeopleIWouldSee: true });
  await Promise.all([mark(shy, eventId, { hidden: true }), mark(selective, eventId)]);
  const statuses = async ({ id, profile }) => [
    (await viewer.send(routes.readPerson, { params: { id } })).status,
    (await viewer.send(routes.readPhoto, { params: { id: profile.photoIds[0] } })).status,
  ];
  expect([await statuses(shy), await statuses(selective)]).toEqual([
    [404, 404],
    [404, 404],
  ]);
  await decide(shy, "like", viewer, eventId);
  expect(await wholeDeck(viewer, eventId)).toEqual([shy.id]);
  expect(await statuses(shy)).toEqual([200, 200]);
});

test("an empty deck says why, without giving away anyone who hides", async () => {
  const { server, eventId, pageOf, crowd } = await crowdAtAnEvent(1, () => ({ showMe: "women" }));
  const reason = async () => (await pageOf(crowd[0])).emptyReason;
  const [ben, cleo] = [await server.addMember({ gender: "man" }), await server.addMember({ gender: "woman" })];
  expect(await reason()).toBe("nobody");
  await mark(ben, eventId, { hidden: true });
  await decide(ben, "like", crowd[0], eventId);
  expect(await reason()).toBe("nobody");
  await mark(ben, eventId, { hidden: false });
  expect(await reason()).toBe("preferences");
  await mark(cleo, eventId);
  expect(await reason()).toBeNull();
  await decide(crowd[0], "pass", cleo, eventId);
  expect(await reason()).toBe("all_seen");
});

test("shared tags and fitting preferences make a card likelier to come early, but never certain", async () => {
  const plain = { gender: "woman", showMe: "men", tags: ["dogs", "wine", "yoga"] } as const;
  const kinds = [plain, { ...plain, tags: ["jazz", "wine", "yoga"] }, { ...plain, showMe: "women" }];
  const { eventId, crowd } = await crowdAtAnEvent(
    181,
    (number) => (number ? kinds[number % 3] : { gender: "woman" }) as Traits,
  );
  const deck = await wholeDeck(crowd[0], eventId);
  const [unlike, sharing, fitting] = [0, 1, 2].map((kind) =>
    crowd.flatMap(({ id }, number) => (number && number % 3 === kind ? [deck.indexOf(id)] : [])),
  );
  for (const places of [sharing, fitting]) {
    expect(mean(places)).toBeLessThan(mean(unlike) - 25);
    expect(Math.max(...places)).toBeGreaterThan(Math.min(...unlike));
  }
  expect(await wholeDeck(crowd[0], eventId)).toEqual(deck);
});

test("among thousands, someone who liked the viewer is nearly always on the first page, at no fixed place", async () => {
  const { eventId, pageOf, crowd } = await crowdAtAnEvent(3000);
  const [admirer, ...viewers] = crowd.slice(0, 101);
  const places: number[] = [];
  for (const viewer of viewers) {
    await decide(admirer, "like", viewer, eventId);
    places.push(idsOf((await pageOf(viewer)).items).indexOf(admirer.id));
  }
  const dealt = places.filter((place) => place >= 0);
  expect(dealt.length).toBeGreaterThan(80);
  expect(dealt.length).toBeLessThan(100);
  expect(new Set(dealt).size).toBeGreaterThan(11);
  expect(mean(dealt)).toBeLessThan(8);
});

test("admirers are brought forward for at most a quarter of a page", async () => {
  const { eventId, pageOf, crowd } = await crowdAtAnEvent(1000);
  const [viewer, ...admirers] = crowd.slice(0, 31);
  await Promise.all(admirers.map((admirer) => decide(admirer, "like", viewer, eventId)));
  let cursor;
  for (let pages = 0; pages < 3; pages++) {
    const page = await pageOf(viewer, cursor);
    expect(page.items).toHaveLength(20);
    expect(idsOf(page.items).filter((id) => idsOf(admirers).includes(id)).length).toBeOneOf([3, 4, 5]);
    cursor = page.nextCursor;
  }
});

test("a cursor is equally long with or without likes, and works for no other member", async () => {
  const { eventId, pageOf, crowd } = await crowdAtAnEvent(200);
  const [ada, ben] = crowd;
  const { nextCursor } = await pageOf(ada);
  await Promise.all(crowd.slice(1, 9).map((admirer) => decide(admirer, "like", ada, eventId)));
  expect((await pageOf(ada)).nextCursor).toHaveLength(nextCursor.length);
  for (const [member, cursor] of [
    [ben, nextCursor],
    [ada, nextCursor.slice(0, -8)],
    [ada, "1"],
  ]) {
    const refusal = await member.refused(routes.listPeople, { params: { id: eventId }, query: { cursor } });
    expect(refusal).toMatchObject({ status: 400, fields: { cursor: expect.any(String) } });
  }
});

test("paging never repeats or skips anyone while others join, leave, like the viewer or are decided on", async () => {
  const { server } = await crowdAtAnEvent(0);
  const change = fc.tuple(fc.constantFrom("join", "leave", "admire", "admire", "like", "pass"), fc.nat(119));
  const changesBeforeEachPage = fc.array(fc.array(change, { maxLength: 30, size: "max" }), {
    minLength: 8,
    maxLength: 8,
  });
  let made = 0;

  await fc.assert(
    fc.asyncProperty(changesBeforeEachPage, async (changes) => {
      const eventId = await server.addEvent({ id: numberedId(++made) });
      const newcomers = (count: number) =>
        addCrowd(
          server,
          eventId,
          Array.from({ length: count }, () => ({ id: numberedId(++made) })),
        );
      const [viewer, ...others] = await newcomers(121);
      const gone = new Set<string>();
      const dealt: string[] = [];
      let cursor: string | undefined;
      do {
        for (const [what, number] of changes.shift() ?? []) {
          const other = others[number];
          if (what === "join") await newcomers(1);
          else if (gone.has(other.id)) continue;
          else if (what === "admire") await decide(other, "like", viewer, eventId);
          else {
            gone.add(other.id);
            if (what === "leave") await other.call(routes.unmarkEvent, { params: { id: eventId } });
            else await decide(viewer, what, other, eventId);
          }
        }
        const page = await viewer.call(routes.listPeople, { params: { id: eventId }, query: { cursor } });
        expect(idsOf(page.items).filter((id) => gone.has(id) || dealt.includes(id))).toEqual([]);
        dealt.push(...idsOf(page.items));
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      expect(idsOf(others).filter((id) => !gone.has(id) && !dealt.includes(id))).toEqual([]);
    }),
    { seed: 5, numRuns: 8, endOnFailure: true },
  );
});
