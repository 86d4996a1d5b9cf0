import { routes } from "@meetup/contract";
import { test } from "vitest";
import { addPair, say } from "../server/testing/chats";
import { button, expect, field, inspect, openPhone, testServer, words } from "./testing";
import { checkbox, radio, storedOffline, tile } from "./testing/events";

test("a cold start with no server opens events, own events and chats read-only, and recovers by itself", async () => {
  const server = await testServer();
  const { ana, ben, chatId } = await addPair(server);
  await say(await ben.connect(), chatId, "By the main door?");
  await server.addEvent({ title: "Open Mic", category: "comedy" });
  const abroad = { title: "Fado Evening", address_text: "Rua do Exemplo 3", lat: 38.72, lng: -9.14, city_id: "lisbon" };
  await ana.call(routes.markEvent, { params: { id: await server.addEvent(abroad) }, body: { kind: "going" } });
  await ana.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const page = await openPhone(server, { as: ana });
  await page.getByRole("tab", { name: "Matches" }).click();
  await button(page, /^Ben/).click();
  await expect(page.getByRole("log")).toContainText("By the main door?");
  await storedOffline(page, "Open Mic", "Rua do Exemplo 3", '"transcript"');

  // The app's own files still load, as on a phone, where they are installed.
  let reachable = false;
  await page.route(
    (url) => url.protocol === "http:" && !url.pathname.startsWith("/app/"),
    (route) => (reachable ? route.continue() : route.abort()),
  );
  await page.routeWebSocket(/socket/, (socket) => (reachable ? socket.connectToServer() : socket.close()));
  await page.goto(`${server.url}/app/`);

  await expect(words(page, /^Offline/)).toBeVisible();
  await expect(tile(page, "Open Mic")).toBeVisible();
  await expect(radio(page, "Near me")).toBeDisabled();
  await inspect(page, "events-offline");
  await page.getByRole("tab", { name: "Matches" }).click();
  await button(page, /^Ben/).click();
  await expect(page.getByRole("log")).toContainText("By the main door?");
  await expect(button(page, "Send")).toBeDisabled();
  await expect(field(page, "Message")).toBeVisible();
  await button(page, "Back").click();

  await page.getByRole("tab", { name: "Events" }).click();
  await button(page, "Your events").click();
  await tile(page, "Fado Evening").click();
  await expect(words(page, "Rua do Exemplo 3")).toBeVisible();
  await expect(checkbox(page, "Interested")).toBeDisabled();
  await expect(button(page, "People going")).toBeDisabled();

  reachable = true;
  await expect(words(page, /^Offline/)).toBeHidden();
  await checkbox(page, "Interested").click();
  await expect(checkbox(page, "Interested")).toBeChecked();
});

test("a list with nothing cached says that it failed or is offline, and then loads", async () => {
  const server = await testServer();
  const { ana } = await addPair(server);
  await ana.call(routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  const lists = (url: URL) =>
    !url.pathname.startsWith("/app/") && /\/(events|conversations|matches)/.test(url.pathname);
  let failing = true;
  const page = await openPhone(server, {
    as: ana,
    prepare: (page) => page.route(lists, (route) => (failing ? route.fulfill({ status: 500 }) : route.continue())),
  });

  await expect(button(page, "Try again")).toBeVisible();
  await inspect(page, "events-failed");
  await page.getByRole("tab", { name: "Matches" }).click();
  await expect(button(page, "Try again")).toBeVisible();
  await inspect(page, "inbox-failed");
  failing = false;
  await button(page, "Try again").click();
  await expect(button(page, /^Ben/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(words(page, /^Offline/)).toBeVisible();
  await inspect(page, "inbox-offline");
  await page.getByRole("tab", { name: "Settings" }).click();
  await button(page, /^Blocked/).click();
  await expect(words(page, "No connection")).toBeVisible();
  await inspect(page, "blocked-offline");
  await page.context().setOffline(false);
  await expect(words(page, "Nobody is blocked")).toBeVisible();
});
