import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { apiClient, testServer, type TestServer } from "../../../testing";
import { decide, mark, wholeDeck } from "../../../testing/matching";
import { runCommand, workingMailbox } from "../../../testing/operator";
import { sql } from "../../infrastructure/database";
import { networkOf } from "../../infrastructure/networks";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";

const email = "ada@example.org";
const now = "2030-01-01T12:00:00Z";

/** Someone at one IP address who wants to sign in as `email`. */
function callerAt(server: TestServer, ip: string) {
  const client = apiClient(server.url, undefined, ip);
  const ask = async () => (await client.send(routes.requestCode, { body: { email } })).status;
  const verify = async (code: string) => (await client.send(routes.verifyCode, { body: { email, code } })).status;
  return {
    ask,
    verify,
    guess: () => verify(server.mailbox.mails.some(({ subject }) => subject?.includes("000000")) ? "111111" : "000000"),
    signIn: async () => [await ask(), await verify(server.mailbox.codeFor(email))],
  };
}

test("a network is an IPv4 address or an IPv6 /64, however a proxy spells it", () => {
  const spellings = ["192.0.2.1", "::ffff:192.0.2.1", "192.0.2.1:5000"];
  expect(new Set(spellings.map(networkOf))).toEqual(new Set(["192.0.2.1"]));
  const household = ["2001:db8:0:1::1", "2001:DB8:0:1:ffff::2", "[2001:db8:0:1::3]:443"];
  expect(new Set(household.map(networkOf))).toEqual(new Set(["2001:db8:0:1::"]));
  expect(networkOf("2001:db8:0:2::1")).toBe("2001:db8:0:2::");
});

test("a stranger who asks and guesses to the end of their limits stops nobody else", async () => {
  const server = await testServer({ now });
  const owner = callerAt(server, "192.0.2.1");
  let host = 0;
  const stranger = () => callerAt(server, `2001:db8::${++host}`);

  for (let round = 0; round < 4; round++) {
    await owner.ask();
    const ownCode = server.mailbox.codeFor(email);
    for (let times = 0; times < 5; times++) {
      expect(await stranger().ask()).toBe(200);
      await Promise.all(Array.from({ length: 6 }, () => stranger().guess()));
    }
    expect(await stranger().ask()).toBe(429);
    // The owner may pick either mail.
    expect(await owner.verify(round % 2 ? ownCode : server.mailbox.codeFor(email))).toBe(200);
    await server.passTime(10 * MINUTE);
  }

  expect(await stranger().ask()).toBe(429);
  expect(await callerAt(server, "192.0.2.2").signIn()).toEqual([200, 200]);
});

test("a code still works after the phone has changed networks", async () => {
  const server = await testServer();
  await callerAt(server, "192.0.2.1").ask();
  expect(await callerAt(server, "198.51.100.1").verify(server.mailbox.codeFor(email))).toBe(200);
});

test("any number of networks get 200 chances in 24 hours, and leave the owner's own network some", async () => {
  const server = await testServer({ now });
  const owner = callerAt(server, "192.0.2.1");
  await owner.signIn();
  const chances = async () => (await server.db.many(sql`SELECT FROM wrong_guesses`)).length;
  let network = 0;
  async function attack(networks: number) {
    const answers: number[] = [];
    for (let left = networks; left > 0; left--) {
      const attacker = callerAt(server, `198.51.100.${++network}`);
      await attacker.ask();
      answers.push(...(await Promise.all(Array.from({ length: 5 }, attacker.guess))));
    }
    return answers.filter((status) => status !== 429).length;
  }

  let judged = await attack(25);
  expect(await callerAt(server, "192.0.2.2").signIn()).toEqual([200, 200]);
  judged += await attack(35);
  expect([judged, await chances()]).toEqual([170, 170]);
  await server.passTime(23 * HOUR);
  expect(await attack(1)).toBe(0);
  expect(await owner.signIn()).toEqual([200, 200]);

  await server.passTime(DAY);
  expect(await callerAt(server, "192.0.2.3").signIn()).toEqual([200, 200]);
});

test("with mail down, members hear the truth, the operator is told, and no allowance or earlier code is lost", async () => {
  const server = await testServer();
  const owner = callerAt(server, "127.0.0.1");
  await owner.ask();
  const arrived = server.mailbox.codeFor(email);
  await server.mailbox.stop();

  for (let times = 0; times < 6; times++) {
    expect(await server.stranger.refused(routes.requestCode, { body: { email } })).toMatchObject({
      status: 503,
      message: expect.stringContaining("The fault is ours"),
    });
  }
  expect(await server.stranger.call(routes.health)).toMatchObject({
    status: "degraded",
    problem: expect.stringContaining("Mail"),
  });
  expect(server.logLines.join()).toContain("Check SMTP_URL");
  expect(await owner.verify(arrived)).toBe(200);

  await workingMailbox(server.mailbox.port);
  for (let times = 0; times < 4; times++) expect(await owner.ask()).toBe(200);
  expect(await server.stranger.call(routes.health)).toEqual({ status: "ok", demo: false, serviceName: "Event Meetup" });
});

test("the reviewers' address signs in with its fixed code, under the limits on tries, and is never a moderator", async () => {
  const server = await testServer({ now, settings: { storeReview: { email, code: "246810" } } });
  const earlier = await server.addMember({ email });
  await server.db.run(sql`UPDATE users SET role = 'moderator'`);
  const reviewer = callerAt(server, "192.0.2.1");

  expect([await reviewer.ask(), await reviewer.verify("246810"), await reviewer.verify("246810")]).toEqual([
    200, 200, 200,
  ]);
  expect(server.mailbox.mails).toEqual([]);
  expect(await earlier.refused(routes.listReports)).toMatchObject({ code: "forbidden" });
  expect(await runCommand(["moderator", "add", email], { DATABASE_URL: server.db.url })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("cannot be a moderator"),
  });

  for (let times = 0; times < 5; times++) await reviewer.guess();
  expect(await reviewer.verify("246810")).toBe(401);
  await reviewer.ask();
  expect(await reviewer.verify("246810")).toBe(200);

  const tagged = { email: "ada+1@example.org", code: "246810" };
  expect((await server.stranger.send(routes.verifyCode, { body: tagged })).status).toBe(401);
  const unset = await testServer({ now, databaseUrl: server.db.url });
  await reviewer.ask();
  expect(await callerAt(unset, "192.0.2.1").verify("246810")).toBe(401);
});

test("the documented steps give a reviewer a deck and a chat that no real member sees", async () => {
  const server = await testServer();
  const [reviewer, first, second, real, eventId] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember(),
    server.addMember(),
    server.addEvent(),
  ]);
  const markHidden = (member: typeof real) =>
    member.call(routes.markEvent, { params: { id: eventId }, body: { kind: "going", hidden: true } });
  await Promise.all([markHidden(first), markHidden(second), mark(reviewer, eventId)]);
  for (const sample of [first, second]) await decide(sample, "like", reviewer, eventId);
  await markHidden(reviewer);
  await decide(reviewer, "like", first, eventId);

  await mark(real, eventId);
  expect(await wholeDeck(real, eventId)).toEqual([]);
  expect((await reviewer.call(routes.listConversations)).items).toHaveLength(1);
  expect(JSON.stringify(await wholeDeck(reviewer, eventId))).toContain(second.id);
});
