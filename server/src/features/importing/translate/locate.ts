import { distanceKm, type Point } from "../../../infrastructure/geo";
import { postcodeArea, type PostcodeArea, type Town } from "../../cities";
import { onlyAreasFrom, REGION_KM, townIn } from "./addressTown";
import { addressWords, type AddressWord } from "./addressWords";

/** What a venue's name and address say of where it is. */
export type Whereabouts = {
  town?: Town;
  postcode?: PostcodeArea;
  /** The text begins with a town or a region, not with a venue's name. */
  opensWithArea: boolean;
};

// Further from the town beside it, a postcode is mistyped.
const POSTCODE_TO_TOWN_KM = 40;

function postcodeAt(
  words: AddressWord[],
  index: number,
  town: Town | undefined,
  home: Point,
): PostcodeArea | undefined {
  const [word, next] = [words[index], words[index + 1]];
  if (!word) return undefined;
  const canadian = /^([a-z]\d[a-z]) ?\d[a-z]\d\b/.exec(`${word.text} ${next?.text ?? ""}`)?.[1];
  // Five digits before a word are a house number, or another country's postcode.
  const isZip =
    /^\d{5}$/.test(word.text) && index > 0 && (next?.part !== word.part || next.areas || /^\d{4}$/.test(next.text));
  const found = canadian || isZip ? postcodeArea(canadian ?? word.text) : undefined;
  if (!found) return undefined;
  // A rural Canadian code covers a county or more.
  if (town && canadian?.[1] === "0") return undefined;
  if (town && distanceKm(town, found) <= POSTCODE_TO_TOWN_KM) return found;
  const regionAgrees = words.some(({ areas }) => areas?.codes.includes(found.area));
  if (town) return regionAgrees && town.area !== found.area ? found : undefined;
  return regionAgrees || distanceKm(home, found) <= REGION_KM ? found : undefined;
}

export function locate(text: string, home: Point): Whereabouts {
  const words = addressWords(text);
  const named = townIn(words, home);
  let postcode: PostcodeArea | undefined;
  for (let index = words.length - 1; index >= 0 && !postcode; index--)
    postcode = postcodeAt(words, index, named?.town, home);
  const town = named && (!postcode || distanceKm(named.town, postcode) <= POSTCODE_TO_TOWN_KM) ? named.town : undefined;
  // A bar may be called "Montana", but none is called "WA".
  const isRegion = /^[A-Z]{2}\b/.test(text) && onlyAreasFrom(words, 0);
  return { town, postcode, opensWithArea: isRegion || Boolean(named?.opensText) };
}
