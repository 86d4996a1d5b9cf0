import { coarsen } from "@meetup/contract";
import * as Location from "expo-location";

export type Position = { lat: number; lng: number };

const FIX_WITHIN_MS = 10_000;
// Browsers read `maximumAge`, and would otherwise hand a traveller the position that they left behind.
const FRESH_AND_ROUGH = { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false, maximumAge: 0 };

/** Never shows a prompt. */
export async function positionPermission(): Promise<"granted" | "unasked" | "refused"> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (granted) return "granted";
  return status === Location.PermissionStatus.UNDETERMINED ? "unasked" : "refused";
}

/** `blocked` means that the system will not ask again. A browser never does. */
export async function askForPosition(): Promise<"granted" | "denied" | "blocked"> {
  const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain && process.env.EXPO_OS !== "web" ? "denied" : "blocked";
}

export function locationServicesAreOn(): Promise<boolean> {
  return Location.hasServicesEnabledAsync();
}

/** Rounded here, so that the exact position goes no further. Null when there is no fix in time. */
export function readPosition(): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_WITHIN_MS);
    void Location.getCurrentPositionAsync(FRESH_AND_ROUGH)
      .then(({ coords }) => resolve({ lat: coarsen(coords.latitude), lng: coarsen(coords.longitude) }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
