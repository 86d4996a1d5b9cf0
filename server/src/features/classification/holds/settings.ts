import type { Setting } from "../lexicon";
import { mentions, type Reading } from "../reading";

export const [EVENING, SHOWTIME] = [17, 19];
/** A longer description has room for plots and lives, which mention children whoever comes. */
const BRIEF = 36;
const WIDER_AUDIENCE = [
  "forAdults",
  "adults",
  "forEveryone",
  "drinking",
  "notAnAudience",
  "ticketTerms",
  "forACause",
  "festival",
  "celebration",
  "farmersMarket",
  "fixture",
  "film",
  "filmCredits",
  "letters",
  "learning",
];

/** Whether its venue, source or organiser is one of these kinds of place. */
export const isAt = ({ passages: [, , , venue, host] }: Reading, places: string[]): boolean =>
  mentions(venue, places) || mentions(host, places);

const isByDay = ({ hours }: Reading): boolean => (hours?.latest ?? 0) < EVENING;

/** Whether its title, description or host names something that people do for pleasure. */
export const isAboutAPastime = ({ passages: [title, , text, , host] }: Reading): boolean =>
  [title, text, host].some(({ phrases }) => phrases.some(({ cues }) => cues.some(({ isPastime }) => isPastime)));

function namesNoOtherAudience({ passages: [title, tags, text], hours }: Reading): boolean {
  if (text.words.length > BRIEF || (hours?.latest ?? 0) >= SHOWTIME) return false;
  return ![title, tags, text].some((one) => mentions(one, WIDER_AUDIENCE));
}

export const SETTINGS: Record<Setting, (reading: Reading) => boolean> = {
  nowhere: ({ hasPlace }) => !hasPlace,
  familyPlaceByDay: (reading) => isByDay(reading) && isAt(reading, ["library", "communityHall", "outdoors", "gallery"]),
  libraryByDay: (reading) => isByDay(reading) && reading.hasPlace && isAt(reading, ["library"]),
  // Hospitals give their names to gyms and ballparks, and medical schools hold public talks.
  placeOfCare: (reading) =>
    isAt(reading, ["hospital", "aidAgency"]) && !isAt(reading, ["campus"]) && !isAboutAPastime(reading),
  church: (reading) => isAt(reading, ["church"]),
  aboutAnAffliction: ({ passages: [title, , text] }) =>
    [title, text].some((one) => mentions(one, ["affliction", "care"])),
  noOtherAudience: namesNoOtherAudience,
  noPastime: (reading) => !isAboutAPastime(reading),
};
