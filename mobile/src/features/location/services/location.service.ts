import { routes, type Account, type City, type LocationSetting, type RouteInput } from "@meetup/contract";
import { create } from "zustand";
import { api } from "@/services/api/client";
import { askForPosition, locationServicesAreOn, mayReadPosition, readPosition } from "@/services/device/position";
import { queryClient } from "@/services/queryCache";
import { onSessionEnd } from "@/services/session";
import { accountKey, fetchAccount, updateAccount } from "@/features/account/services/account.service";
import { rememberCity } from "./cities.service";

export type LocationTrouble = "denied" | "blocked" | "revoked" | "servicesOff" | "noFix";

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

onSessionEnd(noteChoice);

function currentSetting(): LocationSetting | null | undefined {
  return queryClient.getQueryData<Account>(accountKey)?.location;
}

type Change = Partial<RouteInput<typeof routes.saveLocation>["body"]>;
let lastSave: Promise<unknown> = Promise.resolve();

/** One at a time, so that a slow save of a position cannot land after the one that erases it. */
function save(change: Change): Promise<void> {
  const saving = lastSave.then(async () => {
    const body = { mode: currentSetting()?.mode ?? "city", ...change };
    updateAccount({ location: await api(routes.saveLocation, { body }) });
  });
  lastSave = saving.catch(() => undefined);
  return saving;
}

async function storePosition(stillWanted: () => boolean): Promise<LocationTrouble | undefined> {
  const position = await readPosition();
  if (!stillWanted()) return undefined;
  if (!position) return report("noFix");
  await save({ mode: "device", ...position });
  return undefined;
}

/** Asks for permission if need be. On any trouble the setting stays as it was. */
export async function switchToDevice(): Promise<LocationTrouble | undefined> {
  const stillWanted = noteChoice();
  // First, because iOS answers "denied" to every app while they are off.
  if (!(await locationServicesAreOn())) return report("servicesOff");
  const answer = await askForPosition();
  if (!stillWanted()) return undefined;
  return answer === "granted" ? storePosition(stillWanted) : report(answer);
}

export function switchAwayFromDevice(mode: "city" | "off"): Promise<void> {
  noteChoice();
  return save({ mode });
}

export async function chooseCity(city: City): Promise<void> {
  noteChoice();
  await save({ mode: currentSetting()?.mode === "off" ? "off" : "city", cityId: city.id });
  rememberCity(city);
}

export function saveRadius(radiusKm: number): Promise<void> {
  return save({ radiusKm });
}

/** Follows a traveller, without ever prompting. A withdrawn permission falls back to the city. */
export async function refreshPosition(): Promise<LocationTrouble | undefined> {
  if (currentSetting()?.mode !== "device") return undefined;
  const choice = choices;
  const stillWanted = (): boolean => choice === choices;
  // The member may have turned location off on another phone.
  const { location } = await fetchAccount();
  const [servicesOn, allowed] = await Promise.all([locationServicesAreOn(), mayReadPosition()]);
  if (location?.mode !== "device" || !stillWanted()) return undefined;
  dismissTrouble();
  if (!servicesOn) return report("servicesOff");
  if (allowed) return storePosition(stillWanted);
  await save({ mode: "city" });
  return report("revoked");
}
