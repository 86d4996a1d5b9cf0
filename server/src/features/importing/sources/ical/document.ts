import ICAL from "ical.js";
import { fileUnder } from "../../../../infrastructure/memo";
import { decodeText } from "../../fetching/text";
import { SourceFailure } from "../eventSource";

export type Property = { value: string; parameters: Record<string, string | undefined> };

/** A component's properties, by lower-case name. */
export type Component = Map<string, Property[]>;

export type Calendar = { header: Component; events: Component[] };

// With no value types declared, ical.js leaves values as written. Its typed readings drop what feeds get wrong.
const AS_WRITTEN = { ...ICAL.design.icalendar, value: {}, property: {}, param: {} };

function addProperty(component: Component, line: string): void {
  try {
    const [name, parameters, , value] = ICAL.parse.property(line, AS_WRITTEN) as [
      string,
      Property["parameters"],
      string,
      string,
    ];
    if (value.trim()) fileUnder(component, name, { value: value.trim(), parameters });
  } catch {
    // A line that is no property, such as text that was folded wrongly, spoils nothing else.
  }
}

/** A fold may fall inside a character, so lines are joined before they are decoded. */
function unfoldedLines(bytes: Buffer, charset?: string): string[] {
  const joined = bytes
    .toString("latin1")
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "");
  return decodeText(Buffer.from(joined, "latin1"), charset).split("\n");
}

export function parseCalendar(bytes: Buffer, charset?: string): Calendar {
  const calendar: Calendar = { header: new Map(), events: [] };
  const open: string[] = [];
  let event: Component | undefined;
  let calendars = 0;
  for (const line of unfoldedLines(bytes, charset)) {
    const [, edge, name] = /^\s*(BEGIN|END):([A-Z-]+)\s*$/.exec(line.slice(0, 40).toUpperCase()) ?? [];
    if (!name) {
      if (event && open.at(-1) === "VEVENT") addProperty(event, line);
      else if (open.length === 1) addProperty(calendar.header, line);
    } else if (edge === "BEGIN") {
      if (open.push(name) > 10) throw new SourceFailure("The calendar's BEGIN and END lines do not pair up.");
      if (name === "VCALENDAR") calendars++;
      if (name === "VEVENT") calendar.events.push((event = new Map()));
    } else if (open.includes(name)) {
      open.length = open.indexOf(name);
    }
  }
  if (calendars === 0) throw new SourceFailure("The feed is not iCalendar. Check its address and type.");
  if (open.length > 0) throw new SourceFailure("The calendar is cut off: it has no END:VCALENDAR.");
  return calendar;
}

export function unescaped(value: string): string {
  return value.replace(/\\([\\,;:"nN])/g, (_, letter: string) => (letter.toLowerCase() === "n" ? "\n" : letter));
}

export function textIn(component: Component, name: string): string | undefined {
  const property = component.get(name)?.[0];
  return property && unescaped(property.value);
}
