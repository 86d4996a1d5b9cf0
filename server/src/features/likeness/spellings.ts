import { foldText } from "../../infrastructure/text";
import { streetKey, venueKey } from "./knownVenues";

function oneHoldsTheOther(one: string, other: string): boolean {
  return ` ${one} `.includes(` ${other} `) || ` ${other} `.includes(` ${one} `);
}

/** Whether two names, neither empty, spell one venue: "Blue Hall" and "The Blue Hall, Berlin". */
export function sameVenueName(one: string, other: string): boolean {
  return oneHoldsTheOther(venueKey(one), venueKey(other));
}

/** Whether two addresses, neither empty, lead to one door: "12 Main St" and "12 Main Street, 10115 Berlin". */
export function sameAddress(one: string, other: string): boolean {
  const street = streetKey(one);
  return (street !== "" && street === streetKey(other)) || oneHoldsTheOther(foldText(one), foldText(other));
}
