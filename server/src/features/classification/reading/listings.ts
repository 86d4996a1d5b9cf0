import { memoized } from "../../../infrastructure/memo";
import { DAY, HOUR, MINUTE } from "../../../infrastructure/time";
import type { Evidence } from "../verdict";
import { readPassage, readTitle, type Passage } from "./passage";

/** A listing, or all the dates of a series, as the classifier sees it. */
export type Reading = {
  /** Its first date. */
  listing: Evidence;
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
  /^(?:categor(?:y|ies)|event type|genre|(?:target |intended )?audiences?|age groups?)(?:\(s\))?:.{1,120}/gim;

const excerpt = (text: string): string =>
  text.length > OPENING + ENDING ? `${text.slice(0, OPENING)}\n${text.slice(-ENDING)}` : text;

const tagLinesIn = (text: string): string[] =>
  (text.includes(":") ? text.match(TAG_LINE) : null)?.map((line) => line.slice(line.indexOf(":") + 1)) ?? [];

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

/** `earlier` is another series with the same title. */
type Series = { index: number; first: Evidence; earlier: Series | undefined };

const sameList = (one: string[], other: string[]): boolean =>
  one.length === other.length && one.every((tag, index) => tag === other[index]);

function seriesOf(listing: Evidence, latest: Series | undefined): Series | undefined {
  for (let series = latest, left = VARIANTS_COMPARED; series && left > 0; series = series.earlier, left--) {
    const { description, venueName, organiser, genres, weakGenre, audience } = series.first;
    if (description !== listing.description || venueName !== listing.venueName || organiser !== listing.organiser)
      continue;
    if (weakGenre === listing.weakGenre && sameList(genres, listing.genres) && sameList(audience, listing.audience))
      return series;
  }
  return undefined;
}

/** The dates of a series share one reading, so that they get one verdict and count once in what their source is like. */
export function readListings(
  listings: Evidence[],
  sourceLabel: string,
): { readings: Reading[]; readingIndexes: number[] } {
  const [name, letters] = [memoized(readPassage), memoized(lettersOf)];
  const host = memoized((organiser) =>
    readPassage(organiser === sourceLabel ? organiser : sourceLabel + APART + organiser),
  );
  const readings: Reading[] = [];
  const byTitle = new Map<string, Series>();

  function read(listing: Evidence): Reading {
    const { title, description, genres, audience, venueName, addressText, organiser } = listing;
    const text = excerpt(description);
    const venue = letters(venueName);
    // Some sources tag an event with its venue, which says no more the second time.
    const tags = [...new Set(genres.concat(audience, tagLinesIn(text)))].filter(
      (tag) => !venue || letters(tag) !== venue,
    );
    return {
      listing,
      passages: [readTitle(title), name(tags.join(APART)), readPassage(text), name(venueName), host(organiser)],
      hours: null,
      hasPlace: Boolean(venueName || addressText),
    };
  }

  const readingIndexes = listings.map((listing) => {
    const latest = byTitle.get(listing.title);
    let index = seriesOf(listing, latest)?.index;
    if (index === undefined) {
      index = readings.push(read(listing)) - 1;
      byTitle.set(listing.title, { index, first: listing, earlier: latest });
    }
    const reading = readings[index];
    if (reading) noteHour(reading, listing);
    return index;
  });
  return { readings, readingIndexes };
}
