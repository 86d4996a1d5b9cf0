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
    // A ticket site's summary of the other fields: "Act at Venue at 2027-06-01T20:00".
    ".{1,300} at \\d{4}-\\d\\d-\\d\\d(?:T[-+\\d:Z]+)?",
  ].join("|")})$\\n?`,
  "gim",
);
// From here on it is a video call's dial-in or the small print.
const FOOTER = /^(?:-::~:~:|(?:information collection|privacy|data protection) (?:notice|statement):?$)/im;
const ONLY_LINK = /^https?:\/\/\S+$/;

type Around = Pick<Listing, "title" | "organiser" | "officialUrl">;

/** A plain description without what the feed added, or what the event's page shows anyway. */
export function withoutBoilerplate(description: string, { title, organiser, officialUrl }: Around): string {
  const footer = description.search(FOOTER);
  let text = (footer < 0 ? description : description.slice(0, footer)).replace(BOILERPLATE, "");
  for (const heading of [organiser, title])
    if (heading && text.startsWith(heading) && (text[heading.length] ?? "\n") === "\n")
      text = text.slice(heading.length).trimStart();
  if (ONLY_LINK.test(text) && text === officialUrl) return "";
  return (text === description ? text : text.replace(/\n{3,}/g, "\n\n"))
    .trim()
    .replace(/\n(?=[.,;!?)](?: |$))/gm, "")
    .replace(/\.? ?\[(?:…|\.{3})\]$/, "…");
}

/** Who runs an event, where only its description says. */
export function hostIn(description: string): string {
  return /^(?:hosted|organi[sz]ed) by:? ([^\n,.!@]{2,60})(?:,[^\n.!]*)?$/im.exec(description)?.[1] ?? "";
}
