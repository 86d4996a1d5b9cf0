import type { Listing } from "../../catalogue";

// Lines that a feed's software adds to every entry.
const BOILERPLATE = new RegExp(
  `^(?:${[
    "(?:get up-to-date information at|find more information on|view (?:on|this event (?:on|at))|this event was (?:exported|imported) from):? \\S+",
    "the post .* (?:appeared first|first appeared) on .*",
    "(?:interested|going|attendees|rsvps): \\d+",
    "description:?|no description(?: (?:available|provided))?\\.?|n/a|none|null|undefined",
    "(?:\\+ )?(?:add to (?:google |my )?calendar|ical export|google calendar|read more|continue reading|share this(?: event)?)\\W*",
    "powered by \\S+",
  ].join("|")})$`,
  "i",
);
// A ticket site's summary of the other fields: "Act at Venue at 2027-06-01T20:00".
const SUMMARY = /^[^\n]{1,300} at \d{4}-\d\d-\d\d(?:T[-+\d:Z]+)?$/;
// From here on it is a video call's dial-in or the small print.
const FOOTER = /^(?:-::~:~:|(?:information collection|privacy|data protection) (?:notice|statement):?$)/i;

type Around = Pick<Listing, "title" | "organiser" | "officialUrl">;

/** A plain description without what the feed added, or what the event's page shows anyway. */
export function withoutBoilerplate(description: string, { title, organiser, officialUrl }: Around): string {
  if (description.includes(" at 2") && SUMMARY.test(description)) return "";
  const kept: string[] = [];
  let isChanged = false;
  for (const line of description.split("\n")) {
    const isFooter = FOOTER.test(line);
    const isEcho = kept.length === 0 && (line === organiser || line === title || line === officialUrl);
    const isDropped = isFooter || isEcho || (line === "" ? !kept.at(-1) : BOILERPLATE.test(line));
    // Some feeds break the line after each link.
    const continues = kept.length > 0 && /^[.,;!?)](?: |$)/.test(line);
    if (continues) kept.push(`${kept.pop()}${line}`);
    else if (!isDropped) kept.push(line);
    isChanged ||= isDropped || continues;
    if (isFooter) break;
  }
  const text = isChanged ? kept.join("\n").trim() : description;
  return text.endsWith("]") ? text.replace(/\.? ?\[(?:…|\.{3})\]$/, "…") : text;
}

/** Who runs an event, where only its description says. */
export function hostIn(description: string): string {
  return /^(?:hosted|organi[sz]ed) by:? ([^\n,.!@]{2,60})(?:,[^\n.!]*)?$/im.exec(description)?.[1] ?? "";
}
