import ICAL from "ical.js";
import { fileUnder, memoized } from "../../../../infrastructure/memo";
import { decodeText } from "../../fetching/text";
import { SourceFailure } from "../eventSource";

export type Property = { value: string; parameters: Record<string, string | undefined> };

/** A component's properties, by lower-case name. */
export type Component = Map<string, Property[]>;

/** A `VTIMEZONE`, with its `STANDARD` and `DAYLIGHT` parts. */
type ZoneDefinition = { header: Component; observances: Component[] };

export type Calendar = { header: Component; events: Component[]; zones: ZoneDefinition[] };

export const TIME_PROPERTIES = ["dtstart", "dtend", "exdate", "rdate", "recurrence-id"];

// With no value types declared, ical.js leaves values as written. Its typed readings drop what feeds get wrong.
const AS_WRITTEN = { ...ICAL.design.icalendar, value: {}, property: {}, param: {} };

// Outlook leaves out the quotes around a zone's name, though it holds a colon: TZID=(UTC-05:00) Eastern Time.
const UNQUOTED_ZONE = /;TZID=(?!")(.{1,200}?)(?=(?:;VALUE=[\w-]+)?:$)/i;
const HEAD =
  /^(?:(?:DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID);.{0,250}?:(?= ?\d{4}-?\d\d)|(?:[^":]|"[^"]*"){1,2000}:)/i;

/** A line up to its value. A feed has few different ones, so each is parsed once. */
const readHead = memoized((head): { name: string; parameters: Property["parameters"] } | null => {
  try {
    const quoted = head.replace(UNQUOTED_ZONE, (whole, zone: string) =>
      /;[\w-]+=/.test(zone) ? whole : `;TZID="${zone}"`,
    );
    const [name, parameters] = ICAL.parse.property(`${quoted}-`, AS_WRITTEN) as [string, Property["parameters"]];
    return { name, parameters };
  } catch {
    // A line that is no property, such as text that was folded wrongly, spoils nothing else.
    return null;
  }
});

function addProperty(component: Component, line: string): void {
  const written = HEAD.exec(line)?.[0];
  const head = written && readHead(written);
  const value = head && line.slice(written.length).trim();
  if (value) fileUnder(component, head.name, { value, parameters: head.parameters });
}

/** A fold may fall inside a character, so lines are joined before they are decoded. */
function unfoldedLines(bytes: Buffer, charset?: string): string[] {
  const joined = bytes
    .toString("latin1")
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "");
  return decodeText(Buffer.from(joined, "latin1"), charset).split("\n");
}

/** Where the properties of a component that has just begun go. Those of an alarm or a to-do go nowhere. */
function begin(calendar: Calendar, name: string): Component | undefined {
  const component: Component = new Map();
  if (name === "VCALENDAR") return calendar.header;
  if (name === "VEVENT") calendar.events.push(component);
  else if (name === "VTIMEZONE") calendar.zones.push({ header: component, observances: [] });
  else if (name === "STANDARD" || name === "DAYLIGHT") calendar.zones.at(-1)?.observances.push(component);
  else return undefined;
  return component;
}

export function parseCalendar(bytes: Buffer, charset?: string): Calendar {
  const calendar: Calendar = { header: new Map(), events: [], zones: [] };
  const open: { name: string; component?: Component }[] = [];
  let calendars = 0;
  for (const line of unfoldedLines(bytes, charset)) {
    const edge = /^\s*(?:(BEGIN)|END):([A-Z-]{1,30})\s*$/i.exec(line);
    const name = edge?.[2]?.toUpperCase();
    if (!name) {
      const component = open.at(-1)?.component;
      if (component) addProperty(component, line);
    } else if (edge?.[1]) {
      if (open.push({ name, component: begin(calendar, name) }) > 10)
        throw new SourceFailure("The calendar's BEGIN and END lines do not pair up.");
      if (name === "VCALENDAR") calendars++;
    } else {
      const depth = open.findIndex((one) => one.name === name);
      if (depth >= 0) open.length = depth;
    }
  }
  if (calendars === 0) throw new SourceFailure("The feed is not iCalendar. Check its address and type.");
  if (open.length > 0) throw new SourceFailure("The calendar is cut off: it has no END:VCALENDAR.");
  return calendar;
}

export function unescaped(value: string): string {
  if (!value.includes("\\")) return value;
  return value.replace(/\\([\\,;:"nN])/g, (_, letter: string) => (letter.toLowerCase() === "n" ? "\n" : letter));
}

export function textIn(component: Component, name: string): string | undefined {
  const property = component.get(name)?.[0];
  return property && unescaped(property.value);
}
