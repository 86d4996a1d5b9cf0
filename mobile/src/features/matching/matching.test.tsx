import { routes } from "@meetup/contract";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { Share } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launchApp, press, server } from "@testing/index";
import { addReadyMember } from "@testing/chats";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

test("a drag to the right likes, and the match buzzes, can be told to a friend and opens its chat", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const [ana, ben] = [await addReadyMember("Ana"), await addReadyMember("Ben")];
  const params = { id: await server.addEvent({ starts_at: "2099-01-09T18:00:00Z" }) };
  for (const member of [ana, ben]) await server.call(member, routes.markEvent, { params, body: { kind: "going" } });
  await server.call(ben, routes.swipe, { params, body: { toUserId: ana.id, decision: "like" } });
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(`eventmeetup://app/events/${params.id}/people`);
  await launchApp(ana);

  await screen.findByRole("heading", { name: /^Ben, \d+$/ });
  await act(async () =>
    fireGestureHandler(getByGestureTestId("card-drag"), [{ translationX: 0 }, { translationX: 180, velocityX: 0 }]),
  );
  expect(await screen.findByRole("heading", { name: "It's a match" })).toBeOnTheScreen();
  await waitFor(() => expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1));

  await press("Tell a friend");
  expect(share).toHaveBeenCalledWith({
    message:
      "I plan to meet Ben, a match of mine, at Jazz Night.\nWhen: Friday 9 January 2099, 19:00\nWhere: Blue Hall",
  });
  await press("Send message");
  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});
