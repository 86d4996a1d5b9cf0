import { routes } from "@meetup/contract";
import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { shareAsync } from "expo-sharing";
import { launchApp, press, server, type } from "@testing/index";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

test("the download goes to the share sheet, and deleting the account takes the copy off the phone", async () => {
  const ada = await server.addMember({ displayName: "Ada" });
  await server.call(ada, routes.saveLocation, { body: { mode: "city", cityId: "berlin" } });
  jest.mocked(Linking.getLinkingURL).mockReturnValue("eventmeetup://app/settings");
  await launchApp(ada);

  await press("Download my data");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const copy = new File(jest.mocked(shareAsync).mock.calls[0]![0]);
  expect(JSON.parse(await copy.text())).toMatchObject({ email: ada.email, profile: { displayName: "Ada" } });

  await press("Delete account");
  await type("Type DELETE to confirm", "delete ");
  await press("Delete my account");
  expect(await screen.findByRole("button", { name: "Sign up" })).toBeOnTheScreen();
  await waitFor(() => expect(copy.exists).toBe(false));
  expect(await server.query("SELECT id FROM users")).toEqual([]);
});
