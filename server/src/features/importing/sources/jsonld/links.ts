import { isTag, type Element } from "domhandler";
import { siteOf } from "../../fetching/hosts";
import { digest } from "../feed";
import { linksOf, pageAddress, type Html, type Link } from "../html";

/** `wording` changes when a link's words do, as when "Sold out" or "Cancelled" is added. */
export type ProgrammeLinks = { pages: { url: string; wording: string }[]; next?: string };

export const PROGRAMME_WORDS =
  /event|calendar|kalend|agenda|program|what-?s[- ]?on|shows?\b|gigs?\b|concert|konzert|veranstalt|termin|spielplan|spectacle|[eé]v[eè]nement|evenement|performance|production|screening|line-?up|schedule|upcoming|live[- ]music/i;

const NO_PAGE = /\.(?:jpe?g|png|gif|webp|avif|svg|ico|pdf|zip|mp[34]|mov|docx?|xlsx?|css|js|json|xml|rss|ics|csv)$/i;
// A GET to one of these may do something, or leads to a copy of the list.
const NOT_TO_FOLLOW =
  /\/(?:wp-(?:admin|login|json)|log-?(?:in|out)|sign-?(?:in|out|up)|cart|basket|checkout|account|unsubscribe|search|feed|tags?|category|author|cdn-cgi)(?:[/.?]|$)|[?&](?:add-to-cart|action|share|replytocom|ical|outlook-ical|format|print|lang)=/i;
const NEXT_WORDS =
  /^(?:next|more|later|(?:load|show|see|view) more|weiter|nächste|mehr|suivante?|page suivante|siguiente|volgende)(?: (?:page|events|shows|month|seite|veranstaltungen))?\W*$|^[›»→>]$/i;
const PAGE_NUMBER = /(?<=\/(?:page|seite)\/|[?&](?:page|paged|pg|seite|tribe_paged)=)\d+/i;

/** Pages that are probably of one kind: `/events/a` and `/events/b`, or `/show.php?id=1` and `?id=2`. */
export function kindOf(url: string): string {
  const { pathname, searchParams } = new URL(url);
  const segments = pathname.split("/").filter(Boolean);
  const folders = segments.slice(0, -1).slice(0, 2);
  const path =
    searchParams.size > 0 && segments.length < 2
      ? pathname
      : `/${folders.filter((name) => !/[\d-]/.test(name) || name === folders[0]).join("/")}`;
  return `${path.replace(/\d+/g, "0")}?${[...searchParams.keys()].join()}`;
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
    ({ text }) => NEXT_WORDS.test(text) && links.filter((other) => other.text === text).length <= 2,
    (link) => Number(PAGE_NUMBER.exec(link.url)?.[0]) === following,
    ({ element }) => /(?:^|[\s_-])next(?:$|[\s_-])/i.test(element.attribs.class ?? ""),
  ];
  const candidates = links.filter(({ text }) => text.length < 40).slice(-2000);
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
  const folder = pathname.replace(/\/(?:page\/\d+\/?)?$/, "");
  const isLikely = (link: string): boolean => {
    const target = new URL(link);
    return (
      eventKinds.has(kindOf(link)) ||
      (folder !== "" && target.pathname.startsWith(`${folder}/`)) ||
      PROGRAMME_WORDS.test(kindOf(link))
    );
  };

  const words = new Map([...stated].map((link) => [link, ""]));
  for (const { url: link, text, element } of links) {
    const isWanted =
      element.name === "a" && !PAGE_NUMBER.test(link) && (isLikely(link) || (!data.hasEvents && !isInMenu(element)));
    if (isWanted) words.set(link, (words.get(link) ?? "") + text);
  }
  const pages = [...words]
    .filter(
      ([link]) =>
        link !== next &&
        !described.has(link) &&
        (stated.has(link) || new URL(link).pathname !== "/" || link.includes("?")),
    )
    .map(([link, text]) => ({ url: link, wording: digest(text).slice(0, 8) }));
  return {
    pages: [...pages.filter((page) => isLikely(page.url)), ...pages.filter((page) => !isLikely(page.url))],
    next,
  };
}
