import { routes } from "@meetup/contract";
import { screen } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import NodeFormData from "form-data";
import { launchApp, LOCATION_BUTTON, press, server, type } from "@testing/index";

// A sheet closes when its slide ends, and nothing is laid out or slides here.
jest.mock("@gorhom/bottom-sheet", () => {
  const library = jest.requireActual("@gorhom/bottom-sheet/mock");
  class BottomSheetModal extends library.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { ...library, BottomSheetModal };
});
jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success" },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 52.516275, longitude: 13.377704 } }),
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///library/1.heic", width: 3024, height: 4032 }] }),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize() {},
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///cache/1.${format}` }) }),
    }),
  },
}));

/** React Native's networking reads the file that a part names. Here Node's form does. */
function keepFiles(files: Record<string, Buffer>) {
  globalThis.FormData = class extends NodeFormData {
    append(field, { uri, name, type }) {
      super.append(field, files[uri], { filename: name, contentType: type });
    }
  };
}

test("a newcomer signs up, marks an event, likes someone who likes them, and sees the match", async () => {
  keepFiles({ "file:///cache/1.jpeg": await server.jpeg() });
  const params = { id: await server.addEvent({ title: "Jazz Night" }) };
  const ben = await server.addMember({ displayName: "Ben" });
  await server.call(ben, routes.markEvent, { params, body: { kind: "going" } });
  await launchApp();

  await press("Sign up");
  await type("E-mail address", "ada@example.org");
  await press("Send code");
  await screen.findByText("Check your e-mail");
  await type("6-digit code", await server.codeFor("ada@example.org"));

  await type("Day", "1");
  await type("Month", "1");
  await type("Year", String(new Date().getUTCFullYear() - 30));
  await press(/I accept the terms/, "checkbox");
  await press("Continue");
  await press("Yes, I am 30");

  await press("Add photo");
  await screen.findByLabelText("Remove photo 1");
  await type("Display name", "Ada");
  for (const tag of ["Jazz", "Film", "Coffee"]) await press(tag, "checkbox");
  await press("Save profile");

  await press(LOCATION_BUTTON);
  await press(/Jazz Night/);
  expect(await screen.findByRole("button", { name: "People going" })).toBeDisabled();
  await press("Interested", "checkbox");
  await press("Mark as Interested");
  await press("People going");
  await screen.findAllByText(/^Ben/);

  const [ada] = (await server.call(ben, routes.listPeople, { params })).items;
  expect(ada).toMatchObject({ displayName: "Ada", age: 30, kind: "interested", photos: [expect.any(String)] });
  await server.call(ben, routes.swipe, { params, body: { toUserId: ada.id, decision: "like" } });
  await press("Like");

  expect(await screen.findByText("It's a match")).toBeOnTheScreen();
  expect(screen.getByText(/You and Ben both want to go to Jazz Night/)).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect((await server.call(ben, routes.listMatches)).items).toMatchObject([{ person: { id: ada.id } }]);
});
