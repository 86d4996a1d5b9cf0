import { fileUnder, memoized } from "../../../infrastructure/memo";
import { DAY, HOUR, MINUTE } from "../../../infrastructure/time";
import type { Evidence } from "../verdict";
import { readPassage, readTitle, type Passage } from "./passage";

/** A listing, or all the dates of a series, as the classifier sees it. */
export type Reading = {
  /** One for each of `FIELDS`, in order. */
  passages: [title: Passage, tags: Passage, text: Passage, venue: Passage, host: Passage];
  /** The local hours at which its dates start, if any has a time. The small hours count from 24 on. */
  hours: { earliest: number; latest: number } | null;
  hasPlace: boolean;
};

// A description says what it is at its start, and often whom it is for at its end.
const [OPENING, ENDING] = [700, 200];
const VARIANTS_COMPARED = 16;
const NIGHT_ENDS = 4;
// A word that is in no phrase keeps one from forming across two tags.
const APART = " x ";
// Feeds that were made from web pages keep their tags as lines of the description.
const TAG_LINE =
  /^(?:categor(?:y|ies)|event type|genre|(?:target |intended )?audiences?|age groups?)(?:\(s\))?: *(.{1,120})/gim;

function readDescription(description: string): { passage: Passage; tags: string[] } {
  const text =
    description.length > OPENING + ENDING
      ? `${description.slice(0, OPENING)}\n${description.slice(-ENDING)}`
      : description;
  const tags = text.includes(": ") ? Array.from(text.matchAll(TAG_LINE), ([, tag = ""]) => tag) : [];
  return { passage: readPassage(text), tags };
}

function noteHour(reading: Reading, { hasTime, startsAt, utcOffsetMinutes }: Evidence): void {
  if (!hasTime) return;
  const onTheClock = Math.floor(((startsAt + utcOffsetMinutes * MINUTE) % DAY) / HOUR);
  const hour = onTheClock < NIGHT_ENDS ? onTheClock + 24 : onTheClock;
  reading.hours = {
    earliest: Math.min(hour, reading.hours?.earliest ?? hour),
    latest: Math.max(hour, reading.hours?.latest ?? hour),
  };
}

const lettersOf = (text: string): string => text.toLowerCase().replace(/^the\b|[^a-z]/g, "");

/** The dates of a series share one reading, so that they get one verdict and count once in what their source is like. */
export function readListings(
  listings: Evidence[],
  sourceLabel: string,
): { readings: Reading[]; readingIndexes: number[] } {
  const [name, letters, descriptionOf] = [memoized(readPassage), memoized(lettersOf), memoized(readDescription)];
  const host = memoized((organiser) =>
    readPassage(organiser === sourceLabel ? organiser : sourceLabel + APART + organiser),
  );
  const readings: Reading[] = [];
  const byTitle = new Map<string, { index: number; listing: Evidence; tags: string }[]>();

  function indexFor(listing: Evidence): number {
    const { title, description, genres, audience, venueName, organiser } = listing;
    // Some sources tag an event with its venue, which says no more the second time.
    const tags = [...new Set([...genres, ...audience])]
      .filter((tag) => !venueName || letters(tag) !== letters(venueName))
      .join(APART);
    const known = byTitle
      .get(title)
      ?.slice(-VARIANTS_COMPARED)
      .find(
        (other) =>
          other.tags === tags &&
          other.listing.venueName === venueName &&
          other.listing.organiser === organiser &&
          other.listing.description === description,
      );
    if (known) return known.index;
    fileUnder(byTitle, title, { index: readings.length, listing, tags });
    const text = descriptionOf(description);
    const passages: Reading["passages"] = [
      readTitle(title),
      name([tags, ...text.tags].filter(Boolean).join(APART)),
      text.passage,
      name(venueName),
      host(organiser),
    ];
    return readings.push({ passages, hours: null, hasPlace: Boolean(venueName || listing.addressText) }) - 1;
  }

  const readingIndexes = listings.map((listing) => {
    const index = indexFor(listing);
    if (readings[index]) noteHour(readings[index], listing);
    return index;
  });
  return { readings, readingIndexes };
}
