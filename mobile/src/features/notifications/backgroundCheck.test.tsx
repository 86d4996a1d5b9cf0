import { routes } from "@meetup/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { registeredTasks, wakeApp } from "@testing/backgroundTasks";
import { addReadyMember, connectPeer, matchUp } from "@testing/chats";
import { launchApp, server, type Member } from "@testing/index";
import { notificationCentre as centre } from "@testing/notificationCentre";
import { endSession, useSession } from "@/services/session";

/** Wakes the app as a new process would be woken, and gives what it raised. */
async function wake() {
  useSession.setState({ tokens: undefined });
  centre.shown = [];
  expect(await wakeApp()).toEqual(["success"]);
  return centre.shown.map(({ content }) => `${content.title}: ${content.body}`);
}

async function likeBack(ana: Member, name: string, eventId: string) {
  const other = await addReadyMember(name);
  const params = { id: eventId };
  await server.call(other, routes.markEvent, { params, body: { kind: "going" } });
  await server.call(ana, routes.swipe, { params, body: { toUserId: other.id, decision: "like" } });
  await server.call(other, routes.swipe, { params, body: { toUserId: ana.id, decision: "like" } });
  return other;
}

test("a closed app tells once of what it missed, under the toggles, and drops a cancelled event's reminder", async () => {
  const [ana, ben] = await Promise.all([addReadyMember("Ana"), addReadyMember("Ben")]);
  const eventId = await server.addEvent({ starts_at: "2099-01-08T18:00:00Z" });
  const { conversationId } = await matchUp(ana, ben, eventId);
  const bens = await connectPeer(ben);
  let said = 0;
  async function benSays(text: string) {
    bens.say(conversationId, text);
    await bens.heard("message:new", ++said);
  }

  await launchApp(ana);
  const listening = `SELECT FROM presence JOIN notification_prefs USING (user_id) WHERE user_id = '${ana.id}' AND push_token <> ''`;
  await waitFor(async () => expect(await server.query(listening)).toHaveLength(1));
  await benSays("Told while the app is open");
  await waitFor(() => expect([centre.shown.length, centre.scheduled.length]).toEqual([1, 1]));
  screen.unmount();
  expect(await wake()).toEqual([]);

  await benSays("Are you there?");
  expect(await wake()).toEqual(["Ben: You have new messages."]);
  expect(centre.shown[0].content.data).toEqual({ conversationId });
  expect(await wake()).toEqual([]);

  await server.call(ana, routes.saveNotifications, { body: { message: false, match: false } });
  await benSays("Hello?");
  await likeBack(ana, "Cleo", eventId);
  expect(await wake()).toEqual([]);
  await server.call(ana, routes.saveNotifications, { body: { message: true, match: true } });
  expect(await wake()).toEqual([]);

  await benSays("One more");
  await likeBack(ana, "Dana", eventId);
  expect(await wake()).toEqual(["Dana, Ben: You have a new match and new messages."]);
  const [summary] = centre.shown;

  expect(centre.scheduled).toHaveLength(1);
  await server.query(`UPDATE events SET status = 'cancelled' WHERE id = '${eventId}'`);
  expect(await wake()).toEqual([]);
  expect(centre.scheduled).toEqual([]);

  for (const { id } of (await server.call(ana, routes.listMatches)).items)
    await server.call(ana, routes.markMatchSeen, { params: { id }, body: {} });
  centre.tap(summary);
  await launchApp();
  expect(await screen.findByRole("button", { name: /^Ben, 4 unread/ })).toBeOnTheScreen();

  await act(() => endSession("signedOut"));
  expect(registeredTasks.size).toBe(0);
  expect(await AsyncStorage.getItem("heard")).toBeNull();
});
