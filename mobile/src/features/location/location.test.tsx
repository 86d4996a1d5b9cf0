import { routes } from "@meetup/contract";
import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { launchApp, LOCATION_BUTTON, press, server, type, type Member } from "@testing/index";
import { saveRadius } from "./services/location.service";

jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  PermissionStatus: { UNDETERMINED: "undetermined" },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const system = jest.mocked(Location);
const BERLIN = { coords: { latitude: 52.516275, longitude: 13.377704 } } as never;
const LISBON = { coords: { latitude: 38.71667, longitude: -9.13333 } } as never;

function permission(granted: boolean, canAskAgain = true) {
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
  system.requestForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
}

async function launchWith(setting?: object) {
  const member = await server.addMember();
  if (setting) await server.call(member, routes.saveLocation, { body: setting });
  await launchApp(member);
  return member;
}

const stored = async ({ id }: Member) =>
  (await server.query(`SELECT mode, lat, lng FROM location_settings WHERE user_id = '${id}'`))[0];
// In one step, since the list is mounted anew when the place changes.
const sees = (text: string) => waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
const returnToApp = () => act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)));

beforeAll(async () => {
  await server.addEvent();
  await server.addEvent({ title: "Fado Evening", lat: 38.72, lng: -9.14, city_id: "lisbon" });
});

beforeEach(() => {
  jest.clearAllMocks();
  permission(true);
  system.hasServicesEnabledAsync.mockResolvedValue(true);
  system.getCurrentPositionAsync.mockResolvedValue(BERLIN);
});

test("nothing is asked before Allow, and then the rounded position follows a traveller", async () => {
  const ana = await launchWith();
  await sees("See what is on near you");
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press(LOCATION_BUTTON);
  await sees("Jazz Night");
  expect(await stored(ana)).toEqual({ mode: "device", lat: 52.52, lng: 13.38 });

  system.getCurrentPositionAsync.mockResolvedValue(LISBON);
  await returnToApp();
  await sees("Fado Evening");
  expect(system.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("iOS offers one way on, to the system's prompt, which ends at the picker if services are off", async () => {
  system.hasServicesEnabledAsync.mockResolvedValue(false);
  await launchWith();
  await sees("See what is on near you");
  const ios = process.env.EXPO_OS === "ios";
  expect(screen.getAllByRole("button")).toHaveLength(ios ? 1 : 4);
  expect(screen.queryAllByText(/allow/i)).toHaveLength(ios ? 0 : 1);

  await press(LOCATION_BUTTON);
  if (!ios) await press("Choose a city instead");
  expect(await screen.findByLabelText("Search cities")).toBeOnTheScreen();
});

test("denied leads to the city picker", async () => {
  permission(false);
  await launchWith();
  await press(LOCATION_BUTTON);
  await type("Search cities", "lisboa");
  await press(/^Lisbon/);
  await sees("Fado Evening");
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("denied for good offers Open Settings", async () => {
  permission(false, false);
  await launchWith({ mode: "city", cityId: "berlin" });
  await press(/Near me/, "radio");
  await press("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("revoked in the background falls back to the city, with a notice", async () => {
  const ana = await launchWith({ mode: "device", lat: 52.52, lng: 13.38, cityId: "lisbon" });
  await sees("Jazz Night");
  await waitFor(() => expect(system.getCurrentPositionAsync).toHaveBeenCalled());
  permission(false, false);
  await returnToApp();
  await sees("Location is no longer allowed");
  await sees("Fado Evening");
  expect(await stored(ana)).toEqual({ mode: "city", lat: null, lng: null });
});

test("location services off, and then no fix, each say so and can be tried again", async () => {
  system.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  system.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));
  await launchWith({ mode: "city", cityId: "lisbon" });
  await press(/Near me/, "radio");
  await sees("Location services are off");

  await press("Try again");
  await sees("Could not find your position");
  await press("Try again");
  await sees("Jazz Night");
});

test.each(["city", "off"])("in %s the position is never read or asked for", async (mode) => {
  const ana = await launchWith({ mode, cityId: "lisbon" });
  await sees("Fado Evening");
  await returnToApp();
  await press(/Fado Evening/);
  await screen.findByText("Add to calendar");
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await stored(ana)).toEqual({ mode, lat: null, lng: null });
});

test("a fix that arrives after the member chose the city is dropped", async () => {
  let deliver!: (fix: never) => void;
  system.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
  const ana = await launchWith({ mode: "device", lat: 52.52, lng: 13.38, cityId: "lisbon" });
  await waitFor(() => expect(system.getCurrentPositionAsync).toHaveBeenCalled());
  await press(/Lisbon/, "radio");
  await sees("Fado Evening");
  await act(async () => deliver(BERLIN));

  await press(/Fado Evening/);
  await screen.findByText("Add to calendar");
  expect(await stored(ana)).toEqual({ mode: "city", lat: null, lng: null });
});

test("a second phone that was never asked asks once, and its refusal leaves the mode alone", async () => {
  permission(false);
  system.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, status: "undetermined" } as never);
  const ana = await launchWith({ mode: "device", lat: 52.52, lng: 13.38 });
  await sees("Location is not allowed on this device");
  await returnToApp();
  await waitFor(() => expect(system.getForegroundPermissionsAsync).toHaveBeenCalledTimes(2));

  await sees("Jazz Night");
  expect(system.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await stored(ana)).toEqual({ mode: "device", lat: 52.52, lng: 13.38 });
});

test("what another phone chooses shows here at once, and a fix that was under way does not undo it", async () => {
  let deliver!: (fix: never) => void;
  system.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
  const ana = await launchWith({ mode: "device", lat: 52.52, lng: 13.38 });
  await sees("Jazz Night");
  await waitFor(() => expect(system.getCurrentPositionAsync).toHaveBeenCalled());

  await server.call(ana, routes.saveLocation, { body: { mode: "off", cityId: "lisbon" } });
  await sees("Fado Evening");
  await act(async () => deliver(BERLIN));
  await act(() => saveRadius(50));

  expect(await stored(ana)).toEqual({ mode: "off", lat: null, lng: null });
  expect(screen.getByRole("radio", { name: /Lisbon/ })).toBeChecked();
});
