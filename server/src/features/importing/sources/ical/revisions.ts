import { foldText } from "../../../../infrastructure/text";
import { textIn, type Component } from "./document";

export function sequenceOf(event: Component): number {
  return Number(textIn(event, "sequence")) || 0;
}

// A feed that gives one UID to everything is not compared pair by pair.
const MOST_COMPARED = 50;

/** A revision keeps its title, or else its start and place. Some feeds just count their entries in `SEQUENCE`. */
function revises(newer: Component, older: Component): boolean {
  const [title = "", oldTitle = ""] = [newer, older].map((event) => foldText(textIn(event, "summary") ?? ""));
  const keeps = (name: string): boolean => textIn(newer, name) === textIn(older, name);
  const keepsTitle = title.includes(oldTitle) || oldTitle.includes(title);
  return sequenceOf(newer) > sequenceOf(older) && (keepsTitle || (keeps("dtstart") && keeps("location")));
}

type CurrentEvent = { id: string; event: Component; isNewest: boolean };

/** The events among a UID's entries, which come oldest first. The UID alone is the id of a sole newest entry. */
export function currentEvents(uid: string, entries: Component[]): CurrentEvent[] {
  const highest = entries.reduce((most, event) => Math.max(most, sequenceOf(event)), -Infinity);
  const newest = entries.filter((event) => sequenceOf(event) === highest);
  return entries.flatMap((event, index) => {
    const isNewest = sequenceOf(event) === highest;
    if (!isNewest && entries.slice(index + 1, index + MOST_COMPARED).some((later) => revises(later, event))) return [];
    const ownId = (): string => [uid, textIn(event, "dtstart"), textIn(event, "summary")].join("|");
    return { id: isNewest && newest.length === 1 ? uid : ownId(), event, isNewest };
  });
}
