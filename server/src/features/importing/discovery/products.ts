import { siteOf } from "../fetching/hosts";
import type { SourceType } from "../sources/entry";
import { REST_PATH } from "../sources/eventsCalendar";
import { linksOf, type Html } from "../sources/html";

/** One way to read a site. `name` tells the operator what it is. */
export type Way = { name: string; type: SourceType; url: string };

export type SitePage = { url: string; text: string; html: Html };

type Product = {
  name: string;
  type?: SourceType;
  /** Its feeds, from an address that is pasted, linked or embedded. */
  atAddress?: (url: URL) => (string | false | undefined)[];
  /** Its feeds, from the marks that it leaves in a page. */
  inPage?: (page: SitePage) => (string | false | undefined)[];
};

function captures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap((match) => match[1] ?? []))].slice(0, 3);
}

/** The path's first group, if the address is on that site. */
function partOf(url: URL, site: RegExp, path: RegExp): string[] {
  return site.test(siteOf(url)) ? (path.exec(url.pathname)?.slice(1, 2) ?? []) : [];
}

function googleCalendars(url: URL): string[] {
  if (!/^(?:calendar\.)?google\.com$/.test(siteOf(url)) || !url.pathname.startsWith("/calendar")) return [];
  return [...url.searchParams.getAll("src"), ...url.searchParams.getAll("cid")].flatMap((given) => {
    // "Add to Google Calendar" can wrap any feed. Newer embeds write the calendar's id in Base64.
    if (/^(?:webcal|https?):/.test(given)) return given;
    const id = given.includes("@") ? given : Buffer.from(given, "base64").toString();
    const isVenues = /^[\w.+-]+@[\w.-]+$/.test(id) && !id.endsWith("@group.v.calendar.google.com");
    return isVenues ? `https://calendar.google.com/calendar/ical/${encodeURIComponent(id)}/public/basic.ics` : [];
  });
}

function googleSheet(url: URL): string[] {
  const gid = url.searchParams.get("gid") ?? /gid=(\d+)/.exec(url.hash)?.[1];
  const tab = gid ? `&gid=${encodeURIComponent(gid)}` : "";
  return partOf(url, /^docs\.google\.com$/, /^\/spreadsheets\/(?:u\/\d\/)?d\/((?:e\/)?[\w-]+)/).map(
    (id) =>
      `https://docs.google.com/spreadsheets/d/${id}/${id.startsWith("e/") ? "pub?output" : "export?format"}=csv${tab}`,
  );
}

function eventsCalendarApi({ text, html }: SitePage): (string | false | undefined)[] {
  const links = linksOf(html).filter(({ element }) => element.name === "link");
  const declared = links.find(({ url }) => /tribe\/events\/v1\/?$/.test(url))?.url;
  if (declared) return [declared.replace(/\/?$/, "/events")];
  // Caches strip the plug-in's marks, so any WordPress site is worth one request.
  const root = links.find(({ element }) => element.attribs.rel === "https://api.w.org/")?.url;
  if (root) return [root.replace(/\/?$/, "/tribe/events/v1/events")];
  return [/the-events-calendar|tribe[-_]events|tec-api-version|[?&]ical=1/.test(text) && `/${REST_PATH}`];
}

const lumaFeed = (id: string): string => `https://api.lu.ma/ics/get?entity=calendar&id=${id}`;
const tockifyFeed = (name: string): string => `https://tockify.com/api/feeds/ics/${name}`;
const libCalFeed = (id: string): string => `/ical_subscribe.php?src=p&cid=${id}`;
const LUMA = /^(?:lu\.ma|luma\.com)$/;

const PRODUCTS: Product[] = [
  { name: "The Events Calendar", type: "events-calendar", inPage: eventsCalendarApi },
  {
    name: "The Events Calendar's feed",
    inPage: ({ text }) => [/the-events-calendar|tribe-events/.test(text) && "/?post_type=tribe_events&ical=1"],
  },
  {
    name: "Squarespace",
    type: "squarespace",
    inPage: ({ url, text }) => [/This is Squarespace|SQUARESPACE_CONTEXT|squarespace(?:-cdn)?\.com/.test(text) && url],
  },
  { name: "Google Calendar", atAddress: googleCalendars },
  { name: "Google Sheets", type: "csv", atAddress: googleSheet },
  {
    name: "Meetup",
    atAddress: (url) =>
      partOf(
        url,
        /^meetup\.com$/,
        /^\/(?:[a-z]{2}-[A-Z]{2}\/)?(?!(?:find|topics|cities|pro|members)(?:\/|$))([^/]+)/,
      ).map((group) => `https://www.meetup.com/${group}/events/ical/`),
  },
  {
    name: "Luma",
    atAddress: (url) => partOf(url, LUMA, /\/(cal-\w+)/).map(lumaFeed),
    inPage: ({ url, text }) =>
      LUMA.test(siteOf(url))
        ? captures(text, /\b(cal-[A-Za-z0-9]{10,})/g)
            .slice(0, 1)
            .map(lumaFeed)
        : [],
  },
  {
    name: "Tockify",
    atAddress: (url) => partOf(url, /^tockify\.com$/, /^\/(?!(?:api|i|tkf2)\/)([\w.-]+)/).map(tockifyFeed),
    inPage: ({ text }) => captures(text, /data-tockify-calendar=["']?([\w.-]+)/g).map(tockifyFeed),
  },
  {
    name: "LibCal",
    atAddress: (url) => {
      const id = url.searchParams.get("cid") ?? url.searchParams.get("cal_id") ?? "";
      return [url.hostname.endsWith(".libcal.com") && /^\d+$/.test(id) && url.origin + libCalFeed(id)];
    },
    inPage: ({ text }) =>
      /static-assets[\w-]*\.libcal\.com|springSpace|s-lc-/.test(text)
        ? captures(text, /(?:baseCalendarId|cal_id|\bcid)["']? ?[:=] ?["']?(\d+)/g).map(libCalFeed)
        : [],
  },
  {
    name: "Localist",
    inPage: ({ url, text }) => {
      const part = /^\/(?:group|department)\/[^/]+/.exec(new URL(url).pathname)?.[0];
      return [/localist/i.test(text) && (part ? `${part}/calendar.ics` : "/calendar/1.ics")];
    },
  },
  {
    name: "Gancio",
    inPage: ({ url, text }) => {
      const embedded = captures(text, /<gancio-events[^>]{0,500}?baseurl=["']([^"']+?)\/?["']/g);
      const part = /^\/(?:tag|place|collection)\/.+/.exec(new URL(url).pathname)?.[0] ?? "";
      return embedded.length > 0
        ? embedded.map((site) => `${site}/feed/ics`)
        : [/gancio/i.test(text) && `/feed/ics${part}`];
    },
  },
  {
    name: "Mobilizon",
    inPage: ({ url, text }) => {
      const group = /^\/@[^/]+/.exec(new URL(url).pathname)?.[0];
      return [/mobilizon/i.test(text) && (group ? `${group}/feed/ics` : "/feed/instance/ics")];
    },
  },
  {
    name: "Modern Events Calendar",
    inPage: ({ text }) => [text.includes("modern-events-calendar") && "/?mec-ical-feed=1"],
  },
  { name: "Events Manager", inPage: ({ text }) => [text.includes("plugins/events-manager") && "/events.ics"] },
  { name: "LiveWhale", inPage: ({ text }) => [/livewhale/i.test(text) && "/live/ical/events"] },
  {
    name: "Campus Labs",
    atAddress: ({ origin, hostname }) => [hostname.endsWith(".campuslabs.com") && `${origin}/engage/events.ics`],
  },
  {
    name: "Sidearm Sports",
    inPage: ({ text }) =>
      text.includes("sidearmsports") ? ["/calendar.ashx/calendar.ics", "/api/v2/Calendar/subscribe?type=ics"] : [],
  },
  {
    name: "Trumba",
    inPage: ({ text }) =>
      captures(text, /\bwebName["']? ?: ?["']([\w-]+)/g).map((name) => `https://www.trumba.com/calendars/${name}.ics`),
  },
];

function waysOf(addressesOf: (product: Product) => (string | false | undefined)[] | undefined, base: string): Way[] {
  return PRODUCTS.flatMap((product) =>
    (addressesOf(product) ?? []).flatMap((address) => {
      const url = address && URL.parse(address, base)?.href;
      return url ? { name: product.name, type: product.type ?? "ical", url } : [];
    }),
  );
}

export function productsAt(address: string): Way[] {
  return waysOf(({ atAddress }) => atAddress?.(new URL(address)), address);
}

export function productsIn(page: SitePage): Way[] {
  return waysOf(({ inPage }) => inPage?.(page), page.url);
}

/** Where the products that sites host themselves keep their feeds, for a site that shows no mark of any. */
export function usualAddresses(page: string): Way[] {
  const at = (name: string, type: SourceType, path: string): Way => ({ name, type, url: new URL(path, page).href });
  return [
    at("The Events Calendar", "events-calendar", `/${REST_PATH}`),
    at("The Events Calendar's feed", "ical", "/events/?ical=1"),
    at("Squarespace", "squarespace", new URL(page).pathname === "/" ? "/events" : page),
    at("Gancio", "ical", "/feed/ics"),
    at("Mobilizon", "ical", "/feed/instance/ics"),
    at("Localist", "ical", "/calendar/1.ics"),
  ];
}
