import { ApiError } from "@/services/api/apiError";
import { ask } from "@/services/questions";

export type Point = { lat: number; lng: number };

const DEGREES = String.raw`([-+]?\d{1,3}(?:\.\d+)?)°?\s*(?:(\d{1,2})['′]\s*(?:(\d{1,2}(?:\.\d+)?)["″]\s*)?)?`;
const PAIR = new RegExp(`^\\(?${DEGREES}([NS])?[\\s,;]+${DEGREES}([EW])?\\)?$`, "i");
// A map's link has the pin, and then the centre of the view.
const IN_A_LINK = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /(?:[@=:]|#map=\d+\/)(-?\d+\.\d+)(?:,|%2C|\/)(-?\d+\.\d+)/i,
];
const FAR_DEGREES = 1.5;

function degreesOf([whole = "", minutes = "0", seconds = "0", side = ""]: (string | undefined)[]): number {
  const size = Math.abs(Number(whole)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return whole.startsWith("-") || /[SW]/i.test(side) ? -size : size;
}

/** Reads what map apps copy: two numbers, degrees with minutes and seconds, or a link. */
export function readCoordinates(pasted: string): Point | undefined {
  const text = pasted.trim().replaceAll("−", "-");
  const pair = PAIR.exec(/^-?\d+,\d+[,;]?\s+-?\d+,\d+$/.test(text) ? text.replace(/,(?=\d)/g, ".") : text);
  const [, linkLat, linkLng] = IN_A_LINK.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const [lat, lng] = pair
    ? [degreesOf(pair.slice(1, 5)), degreesOf(pair.slice(5))]
    : [Number(linkLat), Number(linkLng)];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function writeCoordinates({ lat, lng }: Point): string {
  return `${Number(lat.toFixed(5))}, ${Number(lng.toFixed(5))}`;
}

/** Rejects with a complaint about `field`. A lost minus sign would move every member's plan, so a long way is asked about. */
export async function checkCoordinates(field: string, pasted: string, near?: Point): Promise<Point> {
  const refusal = (message: string): ApiError => new ApiError("invalid_input", message, { [field]: message });
  const point = readCoordinates(pasted);
  if (!point) throw refusal("Paste two numbers like 52.5163, 13.3777, or a map link that has them.");
  const isFar = near && Math.hypot(point.lat - near.lat, point.lng - near.lng) > FAR_DEGREES;
  const advice = "Check that the latitude comes first, and that no minus sign is missing.";
  if (isFar && !(await ask({ title: "That is a long way from here", text: advice, yes: "It is right", no: "Check" })))
    throw refusal(advice);
  return point;
}
