import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as SecureStore from "expo-secure-store";
import { Modal } from "react-native";
import { addReadyMember } from "@testing/chats";
import { launchApp, server } from "@testing/index";
import { storeTokens } from "@/services/device/tokenStore";
import { ask } from "@/services/questions";
import { endSession } from "@/services/session";

test("a reinstall does not sign in the member whom the keychain remembers", async () => {
  await storeTokens(await addReadyMember("Ana"));
  await AsyncStorage.clear();
  await launchApp();

  expect(await screen.findByRole("button", { name: "Sign up" })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("tokens")).toBeNull();
});

test("an update keeps the member signed in, and sign-out clears what unopened screens stored", async () => {
  await AsyncStorage.clear();
  await SecureStore.setItemAsync("tokens", JSON.stringify(await addReadyMember("Ana")));
  await AsyncStorage.setItem("from an unopened screen", "{}");
  await launchApp();
  expect(await screen.findByRole("heading", { name: "Events" })).toBeOnTheScreen();

  await act(() => endSession("signedOut"));
  expect(await AsyncStorage.getItem("from an unopened screen")).toBeNull();
});

test("a shared link opens its event, and on iOS a dialog over it is no native modal", async () => {
  const [ana, eventId] = await Promise.all([addReadyMember("Ana"), server.addEvent({ title: "Fado Evening" })]);
  jest.mocked(Linking.getLinkingURL).mockReturnValueOnce(`${process.env.EXPO_PUBLIC_SERVER_URL}/e/${eventId}?from=x`);
  await launchApp(ana);
  expect(await screen.findByRole("heading", { name: "Fado Evening" })).toBeOnTheScreen();

  act(() => void ask({ title: "Sure?", text: "It is for good.", yes: "Yes" }));
  expect(screen.getByRole("heading", { name: "Sure?" })).toBeOnTheScreen();
  const ios = process.env.EXPO_OS === "ios";
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(ios ? 0 : 1);
  // VoiceOver must not reach the screen behind it.
  if (ios) expect(screen.queryByRole("heading", { name: "Fado Evening" })).toBeNull();
});
