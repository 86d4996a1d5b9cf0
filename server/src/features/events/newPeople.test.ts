import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { testServer } from "../../../testing";
import { mark } from "../../../testing/matching";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";
import { recordPresence } from "../notifications";

async function adaIsGoing() {
  const server = await testServer({ now: "2030-06-05T10:00:00Z" });
  const ada = await server.addMember({ gender: "woman", showMe: "men" });
  const id = await server.addEvent({ title: "Secret Title", starts_at: "2030-06-15T18:00:00Z" });
  await mark(ada, id);
  async function someoneMarks(gender: "man" | "woman" = "man", hidden = false) {
    await server.passTime(MINUTE);
    const member = await server.addMember({ gender, displayName: "Benedikt" });
    await mark(member, id, { hidden });
    return member;
  }
  async function mailsAfter(ms: number) {
    await server.passTime(ms);
    for (const job of ["queue-new-people-mail", "send-mail"]) await server.runJob(job);
    return server.mailbox.to(ada.email);
  }
  return { server, ada, id, someoneMarks, mailsAfter };
}

test("Your events counts who has joined the deck since it was last opened", async () => {
  const { ada, id, someoneMarks } = await adaIsGoing();
  const newPeople = async () => (await ada.call(routes.listOwnEvents)).items[0].newPeople;
  await someoneMarks();
  await someoneMarks("woman");
  await someoneMarks("man", true);
  await ada.call(routes.block, { params: { userId: (await someoneMarks()).id } });
  expect(await newPeople()).toBe(1);

  await ada.call(routes.listPeople, { params: { id } });
  expect(await newPeople()).toBe(0);
  await someoneMarks();
  expect([await newPeople(), await newPeople()]).toEqual([1, 1]);
});

test("an away member hears of new people at most once a day, with no names, and never of the same ones twice", async () => {
  const { someoneMarks, mailsAfter } = await adaIsGoing();
  await someoneMarks("woman");
  expect(await mailsAfter(HOUR)).toHaveLength(0);
  await someoneMarks();
  const [mail] = await mailsAfter(HOUR);
  expect(`${mail.subject} ${mail.text}`).not.toMatch(/Benedikt|Secret/);
  expect(mail.text).toContain("kind=eventReminder");

  expect(await mailsAfter(5 * HOUR)).toHaveLength(1);
  await someoneMarks();
  expect(await mailsAfter(18 * HOUR)).toHaveLength(1);
  expect(await mailsAfter(HOUR)).toHaveLength(2);
  expect(await mailsAfter(DAY + HOUR)).toHaveLength(2);
});

test("no mail goes to a member who has been back since, or who turned event reminders off", async () => {
  const { server, ada, someoneMarks, mailsAfter } = await adaIsGoing();
  await someoneMarks();
  await server.passTime(MINUTE);
  await recordPresence(server.db, [ada.id], server.services.clock());
  expect(await mailsAfter(HOUR)).toHaveLength(0);

  await ada.call(routes.saveNotifications, { body: { eventReminder: false } });
  await someoneMarks();
  expect(await mailsAfter(HOUR)).toHaveLength(0);
});
