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
export type SourceHints = { label: string; defaultCategory?: Category; include?: string[]; exclude?: string[] };

/** Why something is no outing. `reason` is a sentence for staff. */
export type Hold = { kind: "children" | "sensitive" | "errand" | "excluded"; reason: string };

/** Stored as JSON beside its listing. `confidence` in the category runs from 0 to 1. */
export type Verdict = { category: Category; confidence: number; hold: Hold | null };

/** One verdict for an event, from those on its listings. There is at least one. */
export function agreeOn(verdicts: Verdict[]): Verdict {
  const surest = verdicts.reduce((best, one) => (one.confidence > best.confidence ? one : best));
  return { ...surest, hold: verdicts.find(({ hold }) => hold)?.hold ?? null };
}
