import type { Category } from "@meetup/contract";

/** What is read of one listing. All text is plain. */
export type Evidence = {
  title: string;
  description: string;
  genres: string[];
  weakGenre: string;
  audience: string[];
  organiser: string;
  venueName: string;
  addressText: string;
  startsAt: number;
  endsAt: number | null;
  hasTime: boolean;
  utcOffsetMinutes: number;
};

/** The operator's word on a source. */
export type SourceHints = {
  type: string;
  label: string;
  defaultCategory?: Category;
  include?: string[];
  exclude?: string[];
};

/** Why something is no outing. `reason` is a sentence for staff. `bySource`: its own words would not have held it. */
export type Hold = { kind: "children" | "sensitive" | "errand" | "excluded"; reason: string; bySource?: true };

/** Stored as JSON beside its listing. `confidence` in the category runs from 0 to 1. */
export type Verdict = { category: Category; confidence: number; hold: Hold | null; forAdults?: true };

/** One source's word that it is for children or sensitive is enough. An errand takes half of them. */
function agreedHold(verdicts: Verdict[]): Hold | null {
  // A library may put one event in its teens' and its adults' calendars.
  const isForAdults = verdicts.some(({ forAdults }) => forAdults);
  const holds = verdicts.flatMap(({ hold }) =>
    !hold || (isForAdults && hold.kind === "children" && hold.bySource) ? [] : hold,
  );
  const unsafe = holds.find(({ kind }) => kind === "children" || kind === "sensitive");
  if (unsafe) return unsafe;
  // A source's own filter says nothing about what other sources list.
  const voters = verdicts.filter(({ hold }) => hold?.kind !== "excluded");
  const errands = holds.filter(({ kind }) => kind === "errand");
  return errands.length * 2 >= voters.length ? (errands[0] ?? holds[0] ?? null) : null;
}

/** One verdict for an event, from those on its listings. There is at least one. */
export function agreeOn(verdicts: Verdict[]): Verdict {
  // Cubed, so that one sure listing outweighs several guesses.
  const support = ({ category }: Verdict): number =>
    verdicts.reduce((sum, one) => sum + (one.category === category ? one.confidence ** 3 : 0), 0);
  const [best] = verdicts.toSorted(
    (one, other) =>
      support(other) - support(one) || other.confidence - one.confidence || one.category.localeCompare(other.category),
  );
  return { category: best?.category ?? "other", confidence: best?.confidence ?? 0, hold: agreedHold(verdicts) };
}
