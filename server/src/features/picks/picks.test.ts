import { allTags, routes, type EventFilters, type ProfileInput } from "@meetup/contract";
import { expect, onTestFinished, test } from "vitest";
import { testServer, type TestMember } from "../../../testing";
import { prepareCity } from "../../../testing/city";
import { addCrowd, numberedId, type Traits } from "../../../testing/crowd";
import { decide, mark } from "../../../testing/matching";
import type { MemberOptions } from "../../../testing/members";
import { sql } from "../../infrastructure/database";
import { choosePicks, type Candidate } from "./ranking";
import { tastesOf } from "./tastes";

// A Wednesday.
const NOW = "2030-06-05T10:00:00Z";
const at = (day: number, hour: number) => new Date(Date.UTC(2030, 5, day, hour - 2));
const times = (count: number, traits: Traits = {}) => Array.from({ length: count }, () => traits);
const NO_SUCH_TASTE = ["anime", "cats", "tennis"];

async function berlin() {
  const server = await testServer({ now: NOW });
  async function join(options: MemberOptions = {}) {
    const member = await server.addMember({ tags: NO_SUCH_TASTE, ...options });
    await member.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
    return member;
  }
  return { server, join };
}

const picksOf = async (member: TestMember, query: EventFilters = {}) =>
  (await member.call(routes.listPicks, { query })).items;
const titlesOf = async (member: TestMember, query?: EventFilters) =>
  (await picksOf(member, query)).map(({ title }) => title);

test("with no members, picks are the best outings: the same for everyone, with room for each one's own kind", async () => {
  const { server, join } = await berlin();
  for (let n = 0; n < 20; n++) {
    await server.addEvent({ title: `Talk ${n}`, category: "other", venue_name: "", starts_at: at(10 + (n % 4), 11) });
  }
  for (const [n, category] of ["concert", "comedy", "nightlife", "food"].entries()) {
    for (const day of [7, 8, 12]) {
      await server.addEvent({
        title: `Night ${n} ${day}`,
        category,
        venue_name: `Hall ${n}x${day}`,
        starts_at: at(day, 20),
      });
    }
  }
  const best = { title: "Best", show_key: "best", source_ids: ["a", "b"], image_url: "https://example.org/a.jpg" };
  for (const day of [7, 8]) await server.addEvent({ ...best, starts_at: at(day, 19) });
  await server.addEvent({ title: "Ridge Hike", category: "sports", starts_at: at(11, 9) });
  await server.addEvent({ ...best, title: "Held", show_key: null, hold_reason: "errand", starts_at: at(7, 19) });

  const plain = await picksOf(await join({ tags: ["anime", "cats", "travel"] }));
  const hiker = await picksOf(await join({ tags: ["hiking", "cats", "travel"] }));
  expect(plain).toHaveLength(10);
  expect(plain.filter(({ title }) => /Best|Held/.test(title))).toMatchObject([
    { title: "Best", toMeet: 0, reason: expect.stringMatching(/^A (Fri|Satur)day night out, on 2 local calendars$/) },
  ]);
  expect(hiker[0]).toMatchObject({ title: "Ridge Hike", reason: "You like Hiking" });
  expect(hiker.filter(({ id }) => plain.some((pick) => pick.id === id)).length).toBeGreaterThanOrEqual(7);
});

test("picks go by whom this member could meet, after what staff feature, and leave out what is marked", async () => {
  const { server, join } = await berlin();
  const [men, women] = [await server.addEvent({ title: "Men" }), await server.addEvent({ title: "Women" })];
  const comedy = await server.addEvent({ title: "Improv", category: "comedy", starts_at: at(8, 20) });
  await addCrowd(server, men, [...times(12, { gender: "man" }), ...times(3, { gender: "woman" })]);
  await addCrowd(server, women, [...times(4, { gender: "man" }), ...times(6, { gender: "woman" })]);
  const [ada, ben] = [
    await join({ showMe: "men", tags: ["comedy", "cats", "anime"] }),
    await join({ showMe: "women" }),
  ];

  expect(await picksOf(ada)).toMatchObject([
    { id: men, toMeet: 10, reason: "10+ people to meet" },
    { id: women, toMeet: 3 },
    { id: comedy, toMeet: 0, reason: "You like Comedy" },
  ]);
  expect(await titlesOf(ben)).toEqual(["Women", "Men", "Improv"]);
  expect(await titlesOf(ben, { day: "2030-06-08" })).toEqual(["Improv"]);
  await server.addEvent({ title: "Gala", featured: true, starts_at: at(28, 10) });
  await mark(ben, women);
  expect(await titlesOf(ben)).toEqual(["Gala", "Men", "Improv"]);
});

test("hidden, blocked, suspended and decided members never count", async () => {
  const { server, join } = await berlin();
  const [id, elsewhere] = [await server.addEvent(), await server.addEvent({ listed: false })];
  const ada = await join({ gender: "woman" });
  const counted = async () => [
    (await picksOf(ada))[0].toMeet,
    (await ada.call(routes.readEvent, { params: { id } })).toMeet,
  ];
  await addCrowd(server, id, 2);
  const [admirer, blocked, blocker, suspended, passed] = await addCrowd(server, elsewhere, 5);
  await mark(ada, elsewhere);
  await mark(admirer, id, { hidden: true });
  await decide(admirer, "like", ada, elsewhere);
  await mark(await server.addMember({ showMe: "men", onlyPeopleIWouldSee: true }), id);
  for (const member of [blocked, blocker, suspended, passed]) await mark(member, id);
  await decide(ada, "pass", passed, elsewhere);
  await ada.call(routes.block, { params: { userId: blocked.id } });
  await blocker.call(routes.block, { params: { userId: ada.id } });
  await server.db.run(sql`UPDATE users SET status = 'suspended' WHERE id = ${suspended.id}`);

  expect(await counted()).toEqual([0, 0]);
  await addCrowd(server, id, 1);
  expect(await counted()).toEqual([3, 3]);
});

test("no change of preferences tells a crowd with one person from the same crowd with another of their decade", async () => {
  const { server, join } = await berlin();
  const spy = await join();
  const [id, twin] = [await server.addEvent({ title: "With 41" }), await server.addEvent({ title: "With 47" })];
  // The others put the count on a band's edge, where one person decides it.
  const others = times(2, { gender: "woman", birthDate: "1989-01-01" });
  await addCrowd(server, id, [...others, { gender: "woman", birthDate: "1989-01-01" }]);
  await addCrowd(server, twin, [...others, { gender: "woman", birthDate: "1983-01-01" }]);

  const ages = [18, 31, 40, 41, 42, 46, 47, 48, 60];
  const seen = new Set<number>();
  for (const [minAge, maxAge] of ages.flatMap((low) => ages.filter((high) => high >= low).map((high) => [low, high]))) {
    const { photoIds } = spy.profile;
    const profile: ProfileInput = { displayName: "Spy", bio: "", photoIds, tags: NO_SUCH_TASTE, showMe: "women" };
    await spy.call(routes.saveProfile, { body: { ...profile, minAge, maxAge } });
    const [one, other] = await picksOf(spy);
    expect([one.toMeet, one.reason], `${minAge} to ${maxAge}`).toEqual([other.toMeet, other.reason]);
    if (maxAge - minAge < 10) expect(one.toMeet).toBe(3);
    seen.add(one.toMeet);
  }
  expect([...seen].sort()).toEqual([0, 3]);
});

test("the end of a deck offers that day's events with people, wherever the member is", async () => {
  const { server } = await berlin();
  const event = (title: string, day: number) => server.addEvent({ title, starts_at: at(day, 20) });
  const [id, busy, later] = [
    await event("Here", 7),
    await event("Busy", 7),
    await event("Later", 8),
    await event("Empty", 7),
  ];
  for (const crowded of [id, busy, later]) await addCrowd(server, crowded, 5);
  const { items } = await (await server.addMember()).call(routes.listSameDayEvents, { params: { id } });
  expect(items).toMatchObject([{ title: "Busy", toMeet: 5, distanceKm: null }]);
});

test("in a busy city, picks still serve a rare taste, and follow staff and takedowns at once", async () => {
  const { server, join } = await berlin();
  const ids: string[] = [];
  for (let n = 0; n < 150; n++) ids.push(await server.addEvent({ title: `Gig ${n}`, starts_at: at(7, 20) }));
  await server.addEvent({ title: "Ridge Hike", category: "sports", starts_at: at(11, 9) });
  await addCrowd(server, ids[0], 5);
  await server.db.run(sql`UPDATE events SET interested_count = 10 WHERE title LIKE 'Gig%'`);
  const hiker = await join({ tags: ["hiking", "cats", "travel"] });
  const before = await picksOf(hiker);
  expect(before.map(({ title }) => title)).toContain("Ridge Hike");

  await server.db.run(sql`UPDATE events SET taken_down = true WHERE id = ${before[0].id}`);
  await server.addEvent({ title: "Gala", featured: true });
  const after = await picksOf(hiker);
  expect(after[0].title).toBe("Gala");
  expect(after.map(({ id }) => id)).not.toContain(before[0].id);
});

test("a city whose members all take their first pick is spread over many events, none of them lonely", () => {
  const events = Array.from({ length: 60 }, (_, n) => {
    const event = { id: `${n}`, show: `${n}`, day: `${n % 7}`, venue: "", category: "concert", appeal: 0 };
    return { ...event, featured: false, interested: 0 } as Candidate;
  });
  for (let member = 0; member < 1000; member++) {
    const rated = events.map((event) => ({ event, toMeet: Math.min(20, event.interested), taste: 0 }));
    choosePicks(numberedId(member), rated)[0].event.interested++;
  }
  const crowds = events.map(({ interested }) => interested).filter(Boolean);
  expect(Math.max(...crowds)).toBeLessThan(200);
  expect(crowds.filter((size) => size < 20).length).toBeLessThanOrEqual(1);
});

test("every tag has its kind of event", () => {
  const without = allTags.filter((_, bit) => tastesOf(1n << BigInt(bit)).categories.size === 0);
  expect(without).toEqual([]);
});

test("in a city whose candidates are kept, the next member still follows the first mark at once", async () => {
  const city = await prepareCity(2);
  const server = await city.open();
  onTestFinished(server.stop);
  const [first, second] = [await server.addMember(), await server.addMember()];
  for (const member of [first, second])
    await member.call(routes.saveLocation, { body: { mode: "city", cityId: city.cityId } });
  const pickIds = async () => (await second.call(routes.listPicks)).items.map(({ id }) => id);
  const picked = await pickIds();
  const { id } = (await first.call(routes.listEvents)).items.find((event) => !picked.includes(event.id))!;
  await first.call(routes.markEvent, { params: { id }, body: { kind: "going" } });
  expect((await pickIds())[0]).toBe(id);
});
