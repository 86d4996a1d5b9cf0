import { routes } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { apiClient, testServer, type TestMember, type TestServer } from "../../../testing";
import { MatchingModel, type ModelMember } from "../../../testing/matchingModel";
import { addModerator, liftAll, suspend } from "../../../testing/safety";
import { sql } from "../../infrastructure/database";
import { DAY, shifted } from "../../infrastructure/time";
import { openSession } from "../auth";

const MEMBERS = 4;
const START_DAYS = [45, 150];
const STEPS = 50;

const WEIGHTS = {
  like: 20, likeBack: 10, pass: 7, undo: 7, mark: 7, hide: 4, unmark: 2, unmatch: 10, days: 4, prefer: 3,
  block: 2, unblock: 3, suspend: 1, reinstate: 3, cancel: 1, delete: 1,
}; // prettier-ignore

const preferences = fc.record({
  showMe: fc.constantFrom("everyone", "everyone", "everyone", "women", "men", "nonbinary"),
  maxAge: fc.constantFrom(undefined, undefined, undefined, 30),
  onlyPeopleIWouldSee: fc.constantFrom(false, false, true),
});
const member = fc.tuple(
  preferences,
  fc.constantFrom("woman", "man", "nonbinary", undefined),
  fc.constantFrom(25, 25, 40),
);
const step = fc.record({
  what: fc.oneof(...Object.entries(WEIGHTS).map(([what, weight]) => ({ arbitrary: fc.constant(what), weight }))),
  who: fc.nat(MEMBERS - 1),
  offset: fc.integer({ min: 1, max: MEMBERS - 1 }),
  event: fc.nat(START_DAYS.length - 1),
  days: fc.constantFrom(1, 14, 15, 30),
  preferences,
});
const story = fc.tuple(
  fc.array(member, { minLength: MEMBERS, maxLength: MEMBERS }),
  fc.array(step, { minLength: STEPS, maxLength: STEPS }),
);

type World = {
  server: TestServer;
  moderator: TestMember;
  people: TestMember[];
  eventIds: string[];
  model: MatchingModel;
};

/** The reply, or the code of the refusal. */
async function ask(person: TestMember, route, input?) {
  const reply = await (await person.send(route, input)).json().catch(() => undefined);
  return reply?.error?.code ?? reply;
}

async function take(
  { server, moderator, people, eventIds, model }: World,
  { what, who, offset, event, days, preferences },
) {
  const other = (who + offset) % MEMBERS;
  const [person, otherId, params] = [people[who], people[other].id, { id: eventIds[event] }];
  const agree = (reply, refusal) => expect(typeof reply === "string" ? reply : undefined).toBe(refusal);
  if (model.members[who].status !== "active" && what !== "reinstate") return;

  if (what === "mark" || what === "hide") {
    const hidden = what === "hide";
    agree(
      await ask(person, routes.markEvent, { params, body: { kind: "going", hidden } }),
      model.mark(who, event, hidden),
    );
  } else if (what === "unmark") {
    await person.call(routes.unmarkEvent, { params });
    model.marks.delete(`${who} ${event}`);
  } else if (what === "like" || what === "pass") {
    const reply = await ask(person, routes.swipe, { params, body: { toUserId: otherId, decision: what } });
    agree(reply, model.swipe(who, other, event, what));
    if (typeof reply !== "string")
      expect(reply.match !== null).toBe(what === "like" && !!model.activeMatch(who, other));
  } else if (what === "undo") {
    const passed = event === 0 ? other : (model.lastPass.get(who)?.to ?? other);
    agree(await ask(person, routes.undoPass, { params: { id: people[passed].id } }), model.undo(who, passed));
  } else if (what === "unmatch") {
    const [match] = (await person.call(routes.listMatches)).items.toSorted((a, b) =>
      a.person.displayName.localeCompare(b.person.displayName),
    );
    if (!match) return;
    await person.call(routes.unmatch, { params: { id: match.id } });
    model.part(
      who,
      people.findIndex(({ id }) => id === match.person.id),
    );
  } else if (what === "days") {
    await server.passTime(days * DAY);
    model.day += days;
  } else if (what === "prefer") {
    await person.call(routes.saveProfile, { body: { ...person.profile, ...preferences } });
    Object.assign(model.members[who], preferences);
  } else if (what === "block" && model.members[other].status !== "deleted") {
    await person.call(routes.block, { params: { userId: otherId } });
    model.blocks.add(`${who} ${other}`);
    model.part(who, other);
  } else if (what === "unblock") {
    for (const [number, { id }] of people.entries()) {
      if (model.blocks.delete(`${who} ${number}`)) await person.call(routes.unblock, { params: { userId: id } });
    }
  } else if (what === "suspend") {
    await suspend(server, moderator, person);
    model.members[who].status = "suspended";
  } else if (what === "reinstate") {
    await liftAll(moderator);
    for (const [number, suspended] of model.members.entries()) {
      if (suspended.status !== "suspended") continue;
      suspended.status = "active";
      const { sessionToken } = await openSession(server.db, people[number].id, server.services.clock());
      Object.assign(people[number], apiClient(server.url, sessionToken));
    }
  } else if (what === "cancel") {
    await server.db.run(sql`UPDATE events SET status = 'cancelled' WHERE id = ${params.id}`);
    model.cancelled.add(event);
  } else if (what === "delete") {
    await person.call(routes.deleteAccount);
    model.members[who].status = "deleted";
  }
}

// Left to chance, few likes would be returned.
function aimed({ swipes }: MatchingModel, next) {
  if (next.what !== "likeBack") return next;
  const { from = 0, to = 1 } = swipes.findLast(({ decision }) => decision === "like") ?? {};
  return { ...next, what: "like", who: to, offset: from - to + MEMBERS };
}

async function compare({ moderator, people, eventIds, model }: World) {
  const numberOf = ({ id }) => people.findIndex((person) => person.id === id);
  const views = people.map(async (person, who) => {
    if (model.members[who].status !== "active") return;
    for (const [event, id] of eventIds.entries()) {
      const page = await ask(person, routes.listPeople, { params: { id } });
      expect(page.items?.map(numberOf).sort() ?? page).toEqual(model.barred(who, event) ?? model.deck(who, event));
    }
    const { items } = await person.call(routes.listMatches);
    const expected = [...people.keys()].filter((other) => model.activeMatch(who, other));
    expect(items.map((match) => [numberOf(match.person), eventIds.indexOf(match.eventId)]).sort()).toEqual(
      expected.map((other) => [other, model.activeMatch(who, other)!.event]),
    );
  });
  const counts = eventIds.map(async (id, event) => {
    const { interestedCount } = await moderator.call(routes.readEvent, { params: { id } });
    expect(interestedCount).toBe(model.interestedCount(event));
  });
  await Promise.all([...views, ...counts]);
}

test(
  "decks, matches and counts agree with a plain model after every step of random stories",
  { timeout: 300_000 },
  async () => {
    const server = await testServer({ now: "2030-06-01T12:00:00Z" });
    const moderator = await addModerator(server);
    const played: MatchingModel[] = [];

    await fc.assert(
      fc.asyncProperty(story, async ([traits, steps]) => {
        const now = server.services.clock();
        const members = traits.map(
          ([preferences, gender, age]) => ({ ...preferences, gender, age, status: "active" }) as ModelMember,
        );
        const people = await Promise.all(
          members.map(({ age, ...profile }, number) =>
            server.addMember({
              ...profile,
              displayName: `Sample ${number}`,
              birthDate: `${now.getUTCFullYear() - age}-01-01`,
            }),
          ),
        );
        const eventIds = await Promise.all(
          START_DAYS.map((day) => server.addEvent({ starts_at: shifted(now, day * DAY) })),
        );
        const world = { server, moderator, people, eventIds, model: new MatchingModel(members, START_DAYS) };
        played.push(world.model);

        const everyoneMarks = people.flatMap((_, who) =>
          eventIds.map((_, event) => ({ what: "mark", who, offset: 1, event })),
        );
        for (const opening of everyoneMarks) await take(world, opening);
        for (const next of steps) {
          await take(world, aimed(world.model, next));
          await compare(world);
        }
      }),
      {
        seed: Number(process.env.SEED ?? 11),
        numRuns: Number(process.env.RUNS ?? 16),
        unbiased: true,
        endOnFailure: true,
      },
    );

    const matches = played.flatMap((model) => model.matches);
    expect(matches.filter(({ active }) => active).length).toBeGreaterThan(5);
    expect(matches.filter(({ active }) => !active).length).toBeGreaterThan(5);
  },
);
