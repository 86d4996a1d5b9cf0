import { expect, test } from "vitest";
import { testServer } from "../../testing";
import { productFeatures } from "../features";
import { sql } from "./database";
import { forgetMail, queueMail, type MailKind } from "./mailQueue";
import { DAY, HOUR } from "./time";

test("queued mail goes out with its commit, outside any transaction, and once in its quiet time", async () => {
  const daily: MailKind = {
    name: "daily",
    quietMs: DAY,
    async compose({ db }, { subjectId }) {
      const open = await db.many(sql`
        SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`);
      return { subject: `${subjectId}, ${open.length} open`, text: "" };
    },
  };
  const server = await testServer({ now: "2030-01-01T12:00:00Z", features: [...productFeatures, { mails: [daily] }] });
  const { id: userId } = await server.addAccount();
  const addressee = { userId, subjectId: "news" };
  async function subjectsAfter(ms: number, { commit = true } = {}) {
    await server.passTime(ms);
    const queuing = server.db.transaction(async (tx) => {
      await queueMail(tx, daily, [addressee, addressee, { userId: crypto.randomUUID() }], server.services.clock());
      if (!commit) throw new Error("Changed its mind");
    });
    await (commit ? queuing : expect(queuing).rejects.toThrow("Changed its mind"));
    await server.runJob("send-mail");
    return server.mailbox.mails.splice(0).map(({ subject }) => subject);
  }

  expect(await subjectsAfter(0, { commit: false })).toEqual([]);
  expect(await subjectsAfter(0)).toEqual(["news, 0 open"]);
  expect(await subjectsAfter(23 * HOUR)).toEqual([]);
  expect(await subjectsAfter(HOUR)).toHaveLength(1);
  await forgetMail(server.db, { kind: daily, subjectId: "news" });
  expect(await subjectsAfter(0)).toHaveLength(1);
});
