import { foldText } from "../../infrastructure/text";
import { houseNumbersDiffer, onOppositeSides, streetKey } from "./streets";
import { namesAgree, venueKey } from "./venueNames";
import { holds } from "./words";

function oneHoldsTheOther(one: string, other: string): boolean {
  return holds(one, other) || holds(other, one);
}

/** Whether two names, neither empty, spell one venue: "Blue Hall" and "The Blue Hall, Berlin". */
export function sameVenueName(one: string, other: string): boolean {
  return one === other || oneHoldsTheOther(venueKey(one), venueKey(other)) || namesAgree(one, other);
}

/** Whether two addresses, neither empty, lead to one door: "12 Main St" and "12 Main Street, 10115 Berlin". */
export function sameAddress(one: string, other: string): boolean {
  const [street, otherStreet] = [streetKey(one), streetKey(other)];
  if (street !== "" && street === otherStreet) return !onOppositeSides(one, other);
  if (houseNumbersDiffer(one, other)) return false;
  const [a = "", b = ""] = [one, other].map((address) =>
    foldText(address).replace(/\b(?:(st)reet|(ave)nue|(r)oa(d)|(dr)ive)\b|(str)asse\b/g, "$1$2$3$4$5$6"),
  );
  return one === other || oneHoldsTheOther(a, b);
}
