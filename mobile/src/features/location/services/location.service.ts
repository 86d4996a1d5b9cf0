import { routes, type Account, type City, type LocationSetting, type RouteInput } from "@meetup/contract";
import { create } from "zustand";
import { api } from "@/services/api/client";
import { askForPosition, locationServicesAreOn, positionPermission, readPosition } from "@/services/device/position";
import { queryClient } from "@/services/queryCache";
import { remembered, whenRestored } from "@/services/remembered";
import { onSessionEnd } from "@/services/session";
import { accountKey, fetchAccount, updateAccount } from "@/features/account/services/account.service";
import { rememberCity } from "./cities.service";

export type LocationTrouble = "denied" | "blocked" | "revoked" | "notOnThisPhone" | "servicesOff" | "noFix";

/** Why the last try for a position failed. */
export const useLocationTrouble = create<LocationTrouble | null>(() => null);

export function dismissTrouble(): void {
  useLocationTrouble.setState(null, true);
}

function report(trouble: LocationTrouble): LocationTrouble {
  useLocationTrouble.setState(trouble, true);
  return trouble;
}

// A fix can take ten seconds. If the member chooses again meanwhile, it must not be stored after all.
let choices = 0;

function noteChoice(): () => boolean {
  const choice = ++choices;
  dismissTrouble();
  return () => choice === choices;
}

function currentSetting(): LocationSetting | null | undefined {
  return queryClient.getQueryData<Account>(accountKey)?.location;
}

type Change = RouteInput<typeof routes.saveLocation>["body"];
let lastSave: Promise<unknown> = Promise.resolve();

/**
 * Sends only what changed, so that it undoes nothing that another phone chose. One at a time, so that a slow save of a
 * position cannot land after the one that erases it.
 */
function save(body: Change): Promise<void> {
  const saving = lastSave.then(async () => {
    updateAccount({ location: await api(routes.saveLocation, { body }) });
  });
  lastSave = saving.catch(() => undefined);
  return saving;
}

// Only a permission that this phone once had can have been revoked.
const usePermissionHistory = remembered("locationPermission", { wasGranted: false });

async function storePosition(stillWanted: () => boolean, change?: Change): Promise<LocationTrouble | undefined> {
  usePermissionHistory.setState({ wasGranted: true });
  const position = await readPosition();
  if (!stillWanted()) return undefined;
  if (!position) return report("noFix");
  await save({ ...change, ...position });
  return undefined;
}

/** Asks for permission if need be. On any trouble the setting stays as it was. */
export async function switchToDevice(): Promise<LocationTrouble | undefined> {
  const stillWanted = noteChoice();
  // First, because iOS answers "denied" to every app while they are off.
  if (!(await locationServicesAreOn())) return report("servicesOff");
  const answer = await askForPosition();
  if (!stillWanted()) return undefined;
  return answer === "granted" ? storePosition(stillWanted, { mode: "device" }) : report(answer);
}

export function switchAwayFromDevice(mode: "city" | "off"): Promise<void> {
  noteChoice();
  return save({ mode });
}

export async function chooseCity(city: City): Promise<void> {
  noteChoice();
  await save({ cityId: city.id });
  rememberCity(city);
}

export function saveRadius(radiusKm: number): Promise<void> {
  return save({ radiusKm });
}

let askedUnprompted = false;

onSessionEnd(() => {
  noteChoice();
  askedUnprompted = false;
});

/** The mode was chosen on another phone, so a "no" on this one leaves it alone. It asks once each time the app runs. */
async function askOnNewPhone(stillWanted: () => boolean, neverAsked: boolean): Promise<LocationTrouble | undefined> {
  if (askedUnprompted) return undefined;
  askedUnprompted = true;
  const granted = neverAsked && (await askForPosition()) === "granted";
  if (!stillWanted()) return undefined;
  return granted ? storePosition(stillWanted) : report("notOnThisPhone");
}

/** Follows a traveller. A withdrawn permission falls back to the city. */
export async function refreshPosition(): Promise<LocationTrouble | undefined> {
  if (currentSetting()?.mode !== "device") return undefined;
  const choice = choices;
  const stillWanted = (): boolean => choice === choices;
  // The member may have turned location off on another phone.
  const { location } = await fetchAccount();
  const [servicesOn, permission] = await Promise.all([
    locationServicesAreOn(),
    positionPermission(),
    whenRestored(usePermissionHistory),
  ]);
  if (!stillWanted()) return undefined;
  if (location?.mode !== "device") return void updateAccount({ location });
  // The system's prompt takes the focus and gives it back, which must not wipe its outcome.
  if (permission === "granted" || !askedUnprompted) dismissTrouble();
  if (!servicesOn) return report("servicesOff");
  if (permission === "granted") return storePosition(stillWanted);
  if (!usePermissionHistory.getState().wasGranted) return askOnNewPhone(stillWanted, permission === "unasked");
  await save({ mode: "city" });
  usePermissionHistory.setState({ wasGranted: false });
  return report("revoked");
}
