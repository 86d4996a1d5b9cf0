import { routes } from "@meetup/contract";
import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import { launchApp, press, server } from "@testing/index";

jest.mock("expo-image-picker");

test("a denied photo permission offers Open Settings", async () => {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const ada = await server.addAccount();
  await server.call(ada, routes.confirmAge, { body: { birthDate: "1990-01-01", acceptTerms: true } });
  await launchApp(ada);

  await press("Add photo");
  expect(await screen.findByText("Photos are not allowed")).toBeOnTheScreen();
  await press("Open Settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(ImagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});
