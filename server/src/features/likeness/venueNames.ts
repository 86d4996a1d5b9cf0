import { memoized } from "../../infrastructure/memo";
import { foldText } from "../../infrastructure/text";
import { isWithin, shared, wordSet } from "./words";

const SPELLINGS = new Map(
  Object.entries({
    theatre: "theater", theatres: "theater", amphitheatre: "amphitheater", centre: "center", ctr: "center",
    brewery: "brewing", saint: "st", mount: "mt", univ: "university", cinemas: "cinema", gardens: "garden",
  }),
); // prettier-ignore
const FILLER = wordSet("the and of at for in on a co inc llc ltd der die das le la les el");
// What kind of place it is, which many venues share.
const KINDS =
  wordSet(`hall theater amphitheater center bar pub tavern cafe club lounge brewing taproom winery music room
  stage studio gallery museum library branch park church arena stadium auditorium cinema house hotel restaurant grill
  community public performing arts art event events company university college school garden market plaza main live`);
// A room or a troupe, which says nothing of the building.
const ROOM =
  /\b(?:room|stage|mainstage|studio|lobby|foyer|patio|rooftop|terrace|courtyard|atrium|cabaret|ballroom|auditorium|black box|upstairs|downstairs|basement|floor|saal|raum)\b/;
const TROUPE =
  /\b(?:players|productions?|presents|ensemble|orchestra|symphony|choir|society|opera|ballet|collective|(?:theat(?:er|re)|dance) company)\b/;

// So large that a listing which names it has not said where to go.
const GROUNDS = /^(?:downtown\b|university of )|\b(?:university|college|campus|downtown)$/;
// Two of one kind show the same film, or hold the same class, at the same hour.
const RIVALS = wordSet("cinema kino theater library branch pub bar tavern brewing church");

export function venueKey(name: string): string {
  return foldText(name).replace(/^the /, "");
}

export type VenueName = { words: string[]; telling: string[]; isVague: boolean };

export const readVenueName = memoized((name): VenueName => {
  const key = venueKey(name);
  const words = key.split(" ").flatMap((word) => (!word || FILLER.has(word) ? [] : (SPELLINGS.get(word) ?? word)));
  const telling = words.filter((word) => !KINDS.has(word));
  return { words, telling, isVague: telling.length === 0 || ROOM.test(key) || TROUPE.test(key) || GROUNDS.test(key) };
});

/** "NU Cinema" for "North University Cinema", and "MoMA" for "Museum of Modern Art", which keeps a filler's letter. */
function abbreviates(short: VenueName, long: VenueName, longName: string): boolean {
  const [letters, ...others] = short.words.filter((word) => !long.words.includes(word));
  if (!letters || others.length > 0 || letters.length < (short.words.length > 1 ? 2 : 3)) return false;
  const spelledOut = [long.words.filter((word) => !short.words.includes(word)), venueKey(longName).split(" ")];
  return spelledOut.some((words) =>
    words
      .map((word) => word.charAt(0))
      .join("")
      .startsWith(letters),
  );
}

/** Whether two names can be one venue's. Words of their town's name prove nothing. */
export function namesAgree(one: string, other: string, town = ""): boolean {
  const [a, b] = [readVenueName(one), readVenueName(other)];
  if (a.words.length === 0 || b.words.length === 0) return false;
  if (a.words.join("") === b.words.join("")) return true;
  const townWords = readVenueName(town).words;
  function fitsIn(short: VenueName, long: VenueName): boolean {
    const telling = short.telling.filter((word) => !townWords.includes(word));
    if (isWithin(short.words, long.words)) return telling.length > 0 || short.words.length > townWords.length + 1;
    // "Red Fox Patio" and "Red Fox Music Hall", but not "Central Park" and "Central Library".
    return telling.length > 0 && isWithin(telling, long.telling) && shared(short.words, long.words).length > 1;
  }
  return fitsIn(a, b) || fitsIn(b, a) || abbreviates(a, b, other) || abbreviates(b, a, one);
}

export function areOfOneKind(one: string, other: string): boolean {
  return shared(readVenueName(one).words, readVenueName(other).words).some((word) => RIVALS.has(word));
}

const ROOM_LABEL =
  /\b(?:(?:room|rm|studio|screen|hall|stage|court|field|theat(?:er|re)|cinema|saal|raum|kino) (\d{1,4}[a-z]?|[a-h])\b|(upstairs|downstairs)|(\p{L}+) (?:room|stage|saal)\b)/gu;

/** What tells a building's rooms apart: the 2 of "Screen 2", the red of "Red Room". */
export const roomsIn = memoized((place): string[] =>
  place
    .split(",")
    .flatMap((part) => [...foldText(part).matchAll(ROOM_LABEL)])
    .map(([, number, floor, name]) => number ?? floor ?? name ?? ""),
);
