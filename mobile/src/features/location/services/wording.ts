import type { City, LocationMode, LocationSetting } from "@meetup/contract";

export const MODES: Record<LocationMode, { label: string; detail: string }> = {
  device: { label: "Device location", detail: "Reads your rough position when you open the app." },
  city: { label: "City only", detail: "Uses a city that you choose. “Near me” is one tap away." },
  off: { label: "Off", detail: "Never reads your position or asks for it." },
};

export function whatIsStored({ lat, lng, city }: LocationSetting): string {
  const position =
    lat === null || lng === null
      ? "No position."
      : `Your last position, rounded to about 1 km (${lat.toFixed(2)}, ${lng.toFixed(2)}).`;
  return `${position} ${city ? `Your chosen city, ${city.name}.` : "No city."} No other member ever sees either.`;
}

/** "Maine, United States". A region that only repeats the city's name is left out. */
export function whereabouts({ name, region, country }: City): string {
  return region && !region.includes(name) ? `${region}, ${country}` : country;
}
