import { siteOf } from "../fetching/hosts";
import { linksOf, pageAddress, textIn, type Link } from "../sources/html";
import { PROGRAMME_WORDS } from "../sources/jsonld/links";
import { productsAt, productsIn, type SitePage, type Way } from "./products";

export const CALENDAR_ADDRESS =
  /^webcals?:|\.(?:ics|ical)(?:$|[?#])|[/=](?:ical|ics|icalendar)(?:$|[/&?.])|[?&][\w-]*ical[\w-]*=1|ical_subscribe/i;
const MOST_CALENDARS = 6;
const MOST_PROGRAMMES = 3;
// What a menu may call the programme, though it as often means something else.
const PROGRAMME_HINTS =
  /\b(?:live|tickets?|music|musik|films?|movies|cinema|kino|comedy|season|listings|entertainment|activities|workshops|classes)\b/i;
const HOSTED_PROGRAMME =
  /^https?:\/\/[^/]*(?:eventbrite\.[a-z.]+\/o\/|songkick\.com\/venues\/|dice\.fm\/(?:venue|promoters)\/|lu\.ma\/.|luma\.com\/.|libcal\.com\/calendar)/;

/** `webcal:` is https, unless it names the page's own host and that has none. */
function overHttp(address: string, page: string): string {
  const secure = address.replace(/^webcals?:/i, "https:");
  return secure !== address && URL.parse(secure)?.host === new URL(page).host
    ? secure.replace("https:", new URL(page).protocol)
    : secure;
}

/** A calendar that the page names. `isOneOfMany` marks what may be one event's "Add to calendar". */
export type LinkedWay = Way & { isOneOfMany?: boolean };

function linkedCalendars({ url: page, html }: SitePage): LinkedWay[] {
  const [declared, linked, added] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const element of html.elements) {
    const { name, attribs } = element;
    const href = (name === "input" ? attribs.value : attribs.href)?.trim() ?? "";
    const isDeclared = /^text\/calendar/i.test(attribs.type ?? "") || /^webcals?:/i.test(href);
    const isCalendar = isDeclared || (CALENDAR_ADDRESS.test(href) && (name !== "input" || href.startsWith("http")));
    const url = isCalendar && pageAddress(overHttp(href, page), html.baseUrl);
    // Google's and Outlook's "subscribe" pages only wrap a feed.
    if (url && !/[?&](?:cid|url)=(?:webcal|http)/.test(url)) (isDeclared ? declared : linked).add(url);
    if (url && /\badd to\b/i.test(textIn(element))) added.add(url);
  }
  const others = [...linked].filter((url) => !declared.has(url));
  // The whole programme has the shortest address.
  const likeliest = others.toSorted((a, b) => a.length - b.length);
  return [...declared, ...likeliest].slice(0, MOST_CALENDARS).map((url) => ({
    name: "Linked calendar",
    type: "ical",
    url,
    isOneOfMany: (others.length > 1 || added.has(url)) && !declared.has(url),
  }));
}

function embeddedAddresses({ html }: SitePage): string[] {
  return html.elements.flatMap(({ name, attribs }) =>
    name === "iframe"
      ? (pageAddress(attribs["data-src"] ?? attribs["data-lazy-src"] ?? attribs.src, html.baseUrl) ?? [])
      : [],
  );
}

/** The site's own pages that this one shows in a frame. */
export function framedPages(page: SitePage): string[] {
  return embeddedAddresses(page)
    .filter((url) => siteOf(url) === siteOf(page.url))
    .slice(0, MOST_PROGRAMMES);
}

/** Where a page that only forwards leads, as to a language's folder. */
function forwardedAddresses({ html }: SitePage): string[] {
  return html.elements.flatMap(({ attribs }) =>
    attribs["http-equiv"]?.toLowerCase() === "refresh"
      ? (pageAddress(/url ?= ?['"]?([^'"]+)/i.exec(attribs.content ?? "")?.[1], html.baseUrl) ?? [])
      : [],
  );
}

/** The feeds that a page declares, links or embeds, and those of the product that it is built with. */
export function waysIn(page: SitePage): LinkedWay[] {
  const links = linksOf(page.html).map(({ url }) => url);
  const subscriptions = links.flatMap(productsAt).filter(({ name }) => name === "Google Calendar");
  const sheets = links
    .filter((url) => /\.csv(?:$|\?)/i.test(url))
    .map((url): Way => ({ name: "Linked spreadsheet", type: "csv", url }));
  const hosted = [...embeddedAddresses(page).flatMap(productsAt), ...subscriptions, ...sheets].slice(0, MOST_CALENDARS);
  return [
    ...productsIn(page),
    ...linkedCalendars(page),
    ...hosted.map((way) => ({ ...way, url: overHttp(way.url, page.url) })),
  ];
}

function isNamedBy(words: RegExp, { url, text, element }: Link): boolean {
  const { pathname, hostname } = new URL(url);
  const name = pathname.split("/").findLast(Boolean) ?? hostname.split(".")[0] ?? "";
  const isNamed = words.test(name) || (text.length < 40 && words.test(text));
  return (
    element.name === "a" &&
    isNamed &&
    !CALENDAR_ADDRESS.test(url) &&
    !/private|past|archiv|hire|rental|submit|\.pdf$/i.test(pathname)
  );
}

/** The pages that may hold the site's programme: its own, less likely ones, and those at a ticket seller or another host. */
export function programmesOf(page: SitePage): { own: string[]; unlikely: string[]; elsewhere: string[] } {
  const links = linksOf(page.html).filter(({ url }) => url !== page.url);
  const depthOf = (url: string): number => url.split(/[/?&]/).filter(Boolean).length;
  const best = (urls: string[]): string[] =>
    [...new Set(urls)].sort((a, b) => depthOf(a) - depthOf(b)).slice(0, MOST_PROGRAMMES);
  const namedBy = (words: RegExp): string[] => links.filter((link) => isNamedBy(words, link)).map(({ url }) => url);
  const named = namedBy(PROGRAMME_WORDS);
  const site = siteOf(page.url);
  const isOwn = (url: string): boolean => siteOf(url) === site && (new URL(url).pathname !== "/" || url.includes("?"));
  const hosted = [...links.map(({ url }) => url), ...embeddedAddresses(page)].filter(
    (url) => HOSTED_PROGRAMME.test(url) || productsAt(url).length > 0,
  );
  return {
    own: best([...named, ...forwardedAddresses(page)].filter(isOwn)),
    unlikely: [...framedPages(page), ...best(namedBy(PROGRAMME_HINTS).filter(isOwn))],
    elsewhere: best([
      ...named.filter((url) => siteOf(url).endsWith(`.${site}`)),
      ...hosted.filter((url) => siteOf(url) !== site),
    ]),
  };
}
