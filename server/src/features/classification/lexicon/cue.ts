import type { Category } from "@meetup/contract";

/** The parts of a listing that are read. `tags` are the provider's categories and audiences; `host` names the source and organiser. */
export const FIELDS = ["title", "tags", "text", "venue", "host"] as const;
export type Field = (typeof FIELDS)[number];

export const CONCERNS = ["children", "sensitive", "errand"] as const;
export type Concern = (typeof CONCERNS)[number];

export const concernBit = (concern: Concern): number => 1 << CONCERNS.indexOf(concern);

/** What must be so of a listing for a cue to count. `holds/settings.ts` tells each. */
export type Setting =
  | "nowhere"
  | "familyPlaceByDay"
  | "libraryByDay"
  | "placeOfCare"
  | "church"
  | "aboutAnAffliction"
  | "noPastime"
  | "noOtherAudience";

/** Points towards a hold, or against one, for each of `FIELDS` in order. */
export type Points = readonly [title: number, tags: number, text: number, venue: number, host: number];

/**
 * Phrases that mean the same to the classifier. Commas part them, `a/b` offers either word, and the last word may take an s.
 * An "and" may be written "&". `^` and `$` are the start and the end of a title.
 * A phrase masks the shorter ones inside it: "board game" is no board.
 */
export type Cue = {
  name: string;
  phrases: string;
  /** The starting weight for each category, which training adjusts. */
  leans?: Partial<Record<Category, number>>;
  /** It names a kind of place or host, and so says little in a title. */
  isPlace?: true;
  /** It names something done for pleasure, which a meeting or a clinic may be about. */
  isPastime?: true;
  /** Its points count only there. */
  onlyIn?: Setting;
  /** It counts only beside a positive cue of the same concern. */
  confirms?: Partial<Record<Concern, Points>>;
} & Partial<Record<Concern, Points>>;
