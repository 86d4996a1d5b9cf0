import { test } from "vitest";
import { routes } from "@meetup/contract";
import { sql } from "../server/src/infrastructure/database";
import { addTrio, say } from "../server/testing/chats";
import { block } from "../server/testing/safety";
import { button, expect, field, openPhone, testServer, words } from "./testing";
import { storedOffline } from "./testing/events";

test("a chat with many stored lines of uneven height and a failed one opens at its end, also when most have gone", async () => {
  const server = await testServer();
  const { ana, ben, cleo, groupId } = await addTrio(server);
  await ben.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const [anas, cleos] = await Promise.all([ana.connect(), cleo.connect()]);
  await say(anas, groupId, "Doors at eight");
  const page = await openPhone(server, { as: ben, path: `chats/${groupId}` });
  const line = (text: string) => page.getByRole("log").getByText(text);
  await expect(line("Doors at eight")).toBeVisible();
  for (let count = 1; count <= 70; count++)
    await say(cleos, groupId, `Line ${count}. ${"la ".repeat((count % 7) * 30)}`);
  await expect(line("Line 70.")).toBeInViewport();

  await server.db.run(sql`UPDATE users SET under_review = true WHERE id = ${ben.id}`);
  await field(page, "Message").fill("Did not go");
  await button(page, "Send").click();
  await expect(button(page, "Retry")).toBeVisible();
  await server.db.run(sql`UPDATE users SET under_review = false`);
  await storedOffline(page, "Line 1.", "Line 70.");
  await page.reload();
  await expect(button(page, "Retry")).toBeInViewport();

  await page.goto("about:blank");
  await block(ben, cleo);
  await page.goto(`${server.url}/app/chats/${groupId}`);
  await expect(line("Doors at eight")).toBeInViewport();
  await expect(words(page, /^Line \d+/)).toHaveCount(0);
  await expect(button(page, "Retry")).toBeInViewport();
});
