import { routes } from "@meetup/contract";
import { screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import { launchApp, press, server } from "@testing/index";

jest.mock("expo-image-picker");

test("the picker opens with no permission asked, and only its own denial offers Open Settings", async () => {
  const denial = Object.assign(new Error("User rejected permissions"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockRejectedValue(denial);
  const ada = await server.addAccount();
  await server.call(ada, routes.confirmAge, { body: { birthDate: "1990-01-01", acceptTerms: true } });
  await launchApp(ada);

  await press("Add photo");
  expect(await screen.findByText("Photos are not allowed")).toBeOnTheScreen();
  await press("Open Settings");
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});
