import { isTag, type Element } from "domhandler";
import { memoized } from "../../../../infrastructure/memo";
import { siteOf } from "../../fetching/hosts";
import { digest } from "../feed";
import { linksOf, pageAddress, textIn, type Html, type Link } from "../html";

/** `wording` changes when the words on a link's card do, as when "Sold out" or "Cancelled" is added. */
export type ProgrammeLinks = { pages: { url: string; wording: string }[]; next?: string };

export const PROGRAMME_WORDS =
  /event|calendar|kalend|agenda|program|what[-'’]?s[- ]?(?:on|happening)|now[- ](?:playing|showing)|shows?\b|gigs?\b|concert|konzert|veranstalt|termin|spielplan|spectacle|[eé]v[eè]nement|evenement|performance|production|screening|line-?up|schedule|upcoming|live[- ]music/i;

const NO_PAGE = /\.(?:jpe?g|png|gif|webp|avif|svg|ico|pdf|zip|mp[34]|mov|docx?|xlsx?|css|js|json|xml|rss|ics|csv)$/i;
// A GET to one of these may do something, or leads to a copy of the list.
const NOT_TO_FOLLOW =
  /\/(?:wp-(?:admin|login|json)|log-?(?:in|out)|sign-?(?:in|out|up)|cart|basket|checkout|account|unsubscribe|search|feed|tags?|category|author|cdn-cgi)(?:[/.?]|$)|[?&](?:add-to-cart|action|share|replytocom|ical|outlook-ical|format|print|lang)=/i;
const NEXT_WORDS =
  /^(?:(?:next|later|nächste|suivante?|page suivante|siguiente|volgende)(?: (?:page|events|shows|month|seite))?|(?:(?:load|show|see|view) )?more (?:events|shows))\W*$/i;
// These also stand on each event's card.
const MORE_WORDS = /^(?:(?:(?:load|show|see|view) )?more|weiter|mehr|[›»→>])\W*$/i;
const EVENT_PARAMETER = /[?&](?:\w*id|p|e|nr|event|show|slug|item|detail)=|(?:\]|%5D)=\d/i;
const PAGE_NUMBER = /(?<=\/(?:page|seite)\/|[?&](?:page|paged|pg|seite|tribe_paged)=)\d+/i;

/** Pages that are probably of one kind: `/events/a` and `/events/b`, or `/show.php?id=1` and `?id=2`. */
export function kindOf(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const [first = "", second = "", ...deeper] = pathname.split("/").filter(Boolean);
  // At the top, "/about" is a fixed page and "/jazz-night-with-owls" may be an event.
  const atTop = searchParams.size > 0 ? first : /\d|-.*-/.test(first) ? "*" : "";
  const path = !second ? atTop : deeper.length > 0 && !/[\d-]/.test(second) ? `${first}/${second}` : first;
  return `/${path.replace(/\d+/g, "0")}?${[...searchParams.keys()].join()}`;
}

/** The same for every page and filter of one list. */
function listOf(url: string): string {
  return new URL(url).pathname.replace(/\/(?:(?:page|seite)\/\d+\/?)?$/, "");
}

/** The list item or card that holds a link, where "Sold out" may stand beside it. */
function cardOf(link: Element): Element {
  const [parent, grandparent] = [link.parent, link.parent?.parent];
  return (
    [parent, grandparent].find((up): up is Element =>
      Boolean(up && isTag(up) && /^(?:li|tr|article)$/.test(up.name)),
    ) ?? link
  );
}

/** Whether it stands in the site's menus. An article's own header and footer are none. */
function isInMenu(element: Element): boolean {
  let inFrame = false;
  for (let up = element.parent; up && isTag(up); up = up.parent) {
    if (up.name === "nav" || up.attribs.role === "navigation") return true;
    if (/^(?:article|main|section)$/.test(up.name)) return false;
    if (/^(?:header|footer)$/.test(up.name)) inFrame = true;
    else if (up.name === "li" && inFrame) return false;
  }
  return inFrame;
}

function nextPage(links: Link[], url: string): string | undefined {
  const following = Number(PAGE_NUMBER.exec(url)?.[0] ?? 1) + 1;
  const ways: ((link: Link) => boolean)[] = [
    ({ element }) => /\bnext\b/i.test(element.attribs.rel ?? ""),
    ({ text }) => NEXT_WORDS.test(text),
    (link) => Number(PAGE_NUMBER.exec(link.url)?.[0]) === following,
    ({ url: link, text, element }) =>
      (MORE_WORDS.test(text) || /(?:^|[\s_-])next(?:$|[\s_-])/i.test(element.attribs.class ?? "")) &&
      listOf(link) === listOf(url) &&
      !EVENT_PARAMETER.test(link),
  ];
  const candidates = links.filter(({ text }) => text.length < 40);
  return ways.map((way) => candidates.find(way)).find(Boolean)?.url;
}

/** `stated` are the links that its data names as events, and `described` those of events that it gives in full. */
type PageData = { stated: string[]; described: string[]; hasEvents: boolean };

/** The links of a list that may lead to its events, likeliest first, and to its next page. All are on its site. */
export function programmeLinks(html: Html, url: string, data: PageData): ProgrammeLinks {
  const [site, { pathname }] = [siteOf(url), new URL(url)];
  const isPage = (link: string): boolean =>
    link !== url &&
    siteOf(link) === site &&
    !NO_PAGE.test(new URL(link).pathname) &&
    !NOT_TO_FOLLOW.test(link.slice(link.indexOf("/", 8)).replace(pathname, "/"));
  const addresses = (given: string[]): string[] =>
    given.flatMap((link) => pageAddress(link, html.baseUrl) ?? []).filter(isPage);
  const links = linksOf(html).filter((link) => isPage(link.url));
  const next = nextPage(links, url);

  const [stated, described] = [new Set(addresses(data.stated)), new Set(addresses(data.described))];
  const eventKinds = new Set([...stated, ...described].map(kindOf));
  const list = listOf(url);
  const isLikely = memoized(
    (link) =>
      eventKinds.has(kindOf(link)) ||
      (list !== "" && listOf(link).startsWith(`${list}/`)) ||
      PROGRAMME_WORDS.test(kindOf(link)),
  );
  const isAnotherView = (link: string): boolean =>
    link === next || PAGE_NUMBER.test(link) || ([list, ""].includes(listOf(link)) && !EVENT_PARAMETER.test(link));

  const cards = new Map([...stated].filter((link) => !described.has(link)).map((link) => [link, new Set<Element>()]));
  for (const { url: link, element } of links) {
    if (element.name !== "a" || described.has(link) || isAnotherView(link)) continue;
    if (isLikely(link) || (!data.hasEvents && !isInMenu(element)))
      cards.set(link, (cards.get(link) ?? new Set<Element>()).add(cardOf(element)));
  }
  const wordings = new Map<Element, string>();
  for (const card of [...cards.values()].flatMap((some) => [...some]))
    if (!wordings.has(card)) wordings.set(card, digest(textIn(card)).slice(0, 8));
  const pages = [...cards].map(([link, some]) => ({
    url: link,
    wording: [...some].map((card) => wordings.get(card)).join(""),
  }));
  return { pages: pages.toSorted((a, b) => Number(isLikely(b.url)) - Number(isLikely(a.url))), next };
}
