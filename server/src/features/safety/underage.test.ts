import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer, type TestMember } from "../../../testing";
import { addCrowd } from "../../../testing/crowd";
import { mark } from "../../../testing/matching";
import { act, addModerator, block, matchedPair, report } from "../../../testing/safety";
import { DAY } from "../../infrastructure/time";

const underage = { reason: "underage" } as const;
const claim = ({ id }: { id: string }) => ({ body: { targetId: id, ...underage } });
const isHidden = async (member: Pick<TestMember, "call">) => (await member.call(routes.readAccount)).underReview;
const refusedForItsReason = { status: 429, fields: { reason: expect.any(String) } };

async function reporterInACrowd() {
  const server = await testServer();
  const eventId = await server.addEvent({ starts_at: new Date(Date.now() + 200 * DAY) });
  const [crowd, moderator] = await Promise.all([addCrowd(server, eventId, 12), addModerator(server)]);
  const join = async (email: string) => {
    const member = await server.addMember({ email });
    await mark(member, eventId);
    return member;
  };
  return { server, crowd, moderator, join };
}

test("an identity hides two people a day, on however many accounts, and can still report as other", async () => {
  const { server, crowd, join } = await reporterInACrowd();
  const first = await join("eve@example.org");
  await report(first, crowd[0], underage);
  await report(first, crowd[1], underage);
  await first.call(routes.deleteAccount);
  const second = await join("eve+2@example.org");

  expect(await second.refused(routes.report, claim(crowd[2]))).toMatchObject(refusedForItsReason);
  await report(second, crowd[2], { reason: "other" });
  expect(await isHidden(crowd[2])).toBe(false);
  await server.passTime(DAY);
  await report(second, crowd[2], underage);
  expect(await isHidden(crowd[2])).toBe(true);
});

test("throwaway accounts on one network hide ten people a day", async () => {
  const { crowd, join } = await reporterInACrowd();
  const throwaways = await Promise.all(crowd.map((_, number) => join(`throwaway${number}@example.org`)));

  const answers = await Promise.all(throwaways.map((one, number) => one.send(routes.report, claim(crowd[number]))));

  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429, 429]);
  expect((await Promise.all(crowd.map(isHidden))).filter(Boolean)).toHaveLength(10);
});

test("after two dismissed claims an identity makes none for 90 days, and the moderator sees its record", async () => {
  const { server, crowd, moderator, join } = await reporterInACrowd();
  const first = await join("eve@example.org");
  for (const target of crowd.slice(0, 2))
    await act(moderator, await report(first, target, underage), { action: "dismiss" });
  await first.call(routes.deleteAccount);
  await server.passTime(89 * DAY);
  const second = await join("eve@example.org");

  expect(await second.refused(routes.report, claim(crowd[2]))).toMatchObject(refusedForItsReason);
  expect(await second.refused(routes.report, claim(crowd[0]))).toMatchObject({ code: "conflict" });
  await report(second, crowd[2], { reason: "other" });
  expect((await moderator.call(routes.listReports)).items).toMatchObject([{ dismissedFromReporter: 2 }]);
  await server.passTime(DAY);
  await report(second, crowd[3], underage);
});

test.each(["unmatches", "blocks", "blocks and deletes"])(
  "when she %s, his claim heads the queue as other and hides nobody, and he cannot tell",
  async (how) => {
    const server = await testServer();
    const { ada, ben, moderator, matchId } = await matchedPair(server);
    const otherAccount = await server.addMember({ email: "ada+2@example.org" });
    const older = await report(ben, ada, { reason: "spam" });
    await (how === "unmatches" ? ada.call(routes.unmatch, { params: { id: matchId } }) : block(ada, ben));
    if (how === "blocks and deletes") await ada.call(routes.deleteAccount);

    const id = await report(ben, ada, underage);

    expect(await isHidden(otherAccount)).toBe(false);
    expect((await moderator.call(routes.listReports)).items).toMatchObject([
      { id, reason: "other", claimsUnderage: true },
      { id: older },
    ]);
    expect((await ben.call(routes.exportAccount)).reports.map(({ reason }) => reason)).toEqual(["spam", "underage"]);
    await act(moderator, id, { action: "dismiss" });
    expect(await ben.refused(routes.report, claim(ada))).toMatchObject({ code: "conflict" });
  },
);

test.each(["he", "she"])("an unmatch still holds against his claim after %s deleted and came back", async (who) => {
  const server = await testServer();
  const { matchId, eventId, ...pair } = await matchedPair(server);
  await pair.ada.call(routes.unmatch, { params: { id: matchId } });
  const leaver = who === "he" ? pair.ben : pair.ada;
  await leaver.call(routes.deleteAccount);
  const returned = await server.addMember({ email: leaver.email });
  await mark(returned, eventId);
  const [ada, ben] = who === "he" ? [pair.ada, returned] : [returned, pair.ben];

  await report(ben, ada, underage);
  await report(ada, ben, underage);

  expect([await isHidden(ada), await isHidden(ben)]).toEqual([false, true]);
});

test("her deleted account is no way around the block that her new one made", async () => {
  const server = await testServer();
  const { ada, ben } = await matchedPair(server);
  await ada.call(routes.deleteAccount);
  const returned = await server.addMember({ email: ada.email });
  await block(returned, ben);

  await report(ben, ada, underage);

  expect(await isHidden(returned)).toBe(false);
});

test("the one who blocked can still hide the other, and a warning does not end the review", async () => {
  const server = await testServer();
  const { ada, ben, moderator } = await matchedPair(server);
  await block(ada, ben);
  const id = await report(ada, ben, underage);

  expect(await act(moderator, id, { action: "warn" })).toMatchObject({ status: "open", actions: ["warn"] });

  expect(await isHidden(ben)).toBe(true);
  await act(moderator, id, { action: "dismiss" });
  expect(await isHidden(ben)).toBe(false);
});
