import { routes } from "@meetup/contract";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { launchApp, press, server, type, type Member } from "@testing/index";
import { addReadyMember, connectPeer, matchUp } from "@testing/chats";
import { notificationCentre as centre } from "@testing/notificationCentre";

type Request = { content: { title: string; body: string } };

const shown = () => (centre.shown as Request[]).map(({ content }) => `${content.title}: ${content.body}`);

async function meet() {
  const [ana, ben, eventId] = await Promise.all([addReadyMember("Ana"), addReadyMember("Ben"), server.addEvent()]);
  const { conversationId } = await matchUp(ana, ben, eventId);
  return { ana, bens: await connectPeer(ben), conversationId };
}

async function launchListening(member: Member) {
  await launchApp(member);
  const ready = `SELECT FROM presence JOIN notification_prefs USING (user_id) WHERE user_id = '${member.id}' AND push_token <> ''`;
  await waitFor(async () => expect(await server.query(ready)).toHaveLength(1));
}

test("a message raises a notification whose tap opens its chat, and the open chat raises none", async () => {
  const { ana, bens, conversationId } = await meet();
  await launchListening(ana);
  expect(centre.permission).toBe("granted");

  bens.say(conversationId, "Hi");
  await waitFor(() => expect(shown()).toEqual(["Ben: Hi"]));
  act(() => centre.tap(centre.shown[0]));
  expect(await screen.findByRole("heading", { name: "Ben" })).toBeOnTheScreen();

  // The second message is behind the first one's push.
  bens.say(conversationId, "Are you there?");
  bens.say(conversationId, "Hello?");
  await screen.findByText("Hello?");
  await type("Message", "Yes");
  await press("Send");
  expect((await bens.heard("message:new", 4))[3]).toMatchObject({ text: "Yes", senderName: "Ana" });
  expect(shown()).toEqual(["Ben: Hi"]);
});

test("with the message toggle off, a message arrives and raises nothing", async () => {
  const { ana, bens, conversationId } = await meet();
  await launchListening(ana);
  await press("Settings");
  await press("New message", "switch");
  await screen.findByRole("switch", { name: "New message", checked: false });
  await press("Matches");

  bens.say(conversationId, "Hi");
  bens.say(conversationId, "Hello?");

  await screen.findByRole("button", { name: /^Ben, 2 unread/ });
  expect(shown()).toEqual([]);
  expect((await server.call(ana, routes.readAccount)).notifications).toMatchObject({ message: false, group: true });
});

test("the tap that launches the app opens its chat", async () => {
  const { ana, conversationId } = await meet();
  centre.tap({ content: { data: { conversationId } } });

  await launchApp(ana);

  expect(await screen.findByRole("heading", { name: "Ben" })).toBeOnTheScreen();
});

test("a phone that blocks notifications gets a way to its settings", async () => {
  centre.permission = "denied";
  await launchApp(await addReadyMember("Ana"));
  await press("Settings");

  await press(/^Open Settings/);

  expect(Linking.openSettings).toHaveBeenCalled();
});
