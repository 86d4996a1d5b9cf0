import { basename, extname } from "node:path";
import { ConnectionFailure, type DownloadOptions } from "../fetching/download";
import { readLimitedFile } from "../fetching/files";
import { siteOf } from "../fetching/hosts";
import type { FetchPolicy } from "../fetching/policy";
import { decodePage } from "../fetching/text";
import { StatusFailure, Visit, type Validators, type WebDocument } from "../fetching/visit";
import { SourceFailure, type SourceEntry } from "../sources";
import { REST_PATH } from "../sources/eventsCalendar";
import { pageAddress, parseHtml } from "../sources/html";
import { nameOfFeed, nameOfSite, typeOfDocument } from "./documents";
import { CALENDAR_ADDRESS, framedPages, programmesOf, waysIn, type LinkedWay } from "./pageWays";
import { productsAt, usualAddresses, type SitePage } from "./products";
import { tryEntry, type Yield } from "./trial";

/** One way that was tried. */
export type Trial = { name: string; where: string } & ({ entry: SourceEntry; yield: Yield } | { failure: string });
export type Success = Extract<Trial, { yield: Yield }>;

/** `successes` are best first. */
export type Discovery = { trials: Trial[]; successes: Success[]; label: string };

export type Search = {
  /** The entry to be, but for its type and address. */
  draft: SourceEntry;
  now: Date;
  policy?: FetchPolicy;
  onTry?: (where: string) => void;
};

// Somebody is waiting, and a part of a slow site is enough to compare.
const PATIENCE: FetchPolicy = { runMs: 45_000, timeoutMs: 30_000 };

/** The ways of reading one site overlap, and none needs a page twice. */
class SparingVisit extends Visit {
  private readonly replies = new Map<string, Promise<WebDocument | null>>();

  protected override get(
    url: string,
    _: Validators | undefined,
    options: DownloadOptions,
  ): Promise<WebDocument | null> {
    const reply = this.replies.get(url) ?? super.get(url, undefined, options);
    this.replies.set(url, reply);
    return reply;
  }
}

function isSuccess(trial: Trial): trial is Success {
  return "yield" in trial;
}

class Survey {
  readonly trials: Trial[] = [];
  /** The pasted address could not be reached at all. */
  isUnreachable = false;
  private siteName?: string;
  private readonly visit: Visit;
  private readonly seen = new Set<string>();

  constructor(
    private readonly address: string,
    private readonly search: Search,
  ) {
    this.visit = new SparingVisit(address, { ...PATIENCE, ...search.policy });
  }

  async run(): Promise<Discovery> {
    const home = await this.open(this.address);
    const { own = [], unlikely = [], elsewhere = [] } = home ? programmesOf(home) : {};
    const isHomePage = home !== undefined && /^\/(?:[a-z]{2}\/?|home|index\.\w+)?$/.test(new URL(home.url).pathname);
    // A programme page goes before the home page, which shows only a few of its events.
    if (isHomePage) await this.explore(own);
    if (home) await this.tryPage(home);
    if (this.isAtALoss) await this.explore(own);
    if (this.isAtALoss && home) for (const way of usualAddresses(home.url)) await this.tryWay(way, home.url);
    if (this.isAtALoss) await this.explore(unlikely);
    if (this.isAtALoss) await this.explore(elsewhere);

    const successes = this.trials.filter(isSuccess).sort((a, b) => b.yield.worth - a.yield.worth);
    const [best] = successes;
    const feed = best?.entry.type === "ical" ? await this.visit.feed(best.where) : undefined;
    const label = this.siteName ?? (feed ? nameOfFeed(feed.bytes, feed.charset) : undefined) ?? siteOf(this.address);
    return { trials: this.trials, successes, label };
  }

  private get isAtALoss(): boolean {
    return !this.trials.some(isSuccess);
  }

  private isNew(key: string): boolean {
    return this.seen.size < this.seen.add(key).size;
  }

  private async explore(addresses: string[], mayGoOn = true): Promise<void> {
    for (const address of addresses) {
      const page = await this.open(address);
      if (!page) continue;
      await this.tryPage(page);
      // A programme page may only frame the list.
      if (this.isAtALoss && mayGoOn) await this.explore(framedPages(page), false);
    }
  }

  /** The page at an address. If it is a feed or names one by itself, that is tried instead. */
  private async open(address: string): Promise<SitePage | undefined> {
    if (!this.isNew(address)) return undefined;
    const isPasted = address === this.address;
    if (!isPasted || !CALENDAR_ADDRESS.test(address)) for (const way of productsAt(address)) await this.tryWay(way);
    if (isPasted && !this.isAtALoss) return undefined;

    const url = pageAddress(address) ?? address;
    const document = await this.attempt("Page", url, async () => {
      const isFeed = isPasted && (CALENDAR_ADDRESS.test(url) || /\.(?:csv|tsv|json)(?:$|\?)/i.test(url));
      return isFeed ? this.visit.feed(url) : this.visit.page(url);
    });
    if (!document) return undefined;
    const { bytes, charset } = document;
    const type = typeOfDocument(bytes, charset);
    if (type === "jsonld") {
      const text = decodePage(bytes, charset);
      const page = { url: document.url, text, html: parseHtml(text, document.url) };
      this.siteName ??= nameOfSite(page);
      return page;
    }
    this.siteName ??= nameOfFeed(bytes, charset);
    await this.tryWay({ name: "Feed", type, url });
    // That plug-in's calendar stops at 30 events.
    if (isPasted && /^PRODID:.*ECPv/m.test(bytes.toString("latin1", 0, 500)) && !url.includes("/category/"))
      await this.tryWay({
        name: "The Events Calendar",
        type: "events-calendar",
        url: new URL(`/${REST_PATH}`, url).href,
      });
    return undefined;
  }

  private async tryPage(page: SitePage): Promise<void> {
    for (const way of waysIn(page)) await this.tryWay(way, page.url);
    await this.tryWay({ name: "schema.org data", type: "jsonld", url: page.url });
  }

  private async tryWay({ name, type, url, isOneOfMany }: LinkedWay, pageUrl?: string): Promise<void> {
    if (!this.isNew(`${type} ${url}`)) return;
    const isFeed = type === "ical" || type === "csv";
    const entry = { ...this.search.draft, type, url, pageUrl: url === pageUrl ? undefined : pageUrl };
    await this.attempt(name, url, async () => {
      // We came upon it by reading the site, so the site's rules hold. Another host's calendar is a subscription.
      if (isFeed && pageUrl && siteOf(url) === siteOf(pageUrl)) await this.visit.requireAllowed(url);
      const found = await tryEntry(entry, this.visit, this.search.now);
      if (isOneOfMany && new Set([...found.listed, ...found.held].map(({ title }) => title)).size === 1)
        throw new SourceFailure("It is the calendar of one event.");
      this.trials.push({ name, where: url, entry, yield: found });
    });
  }

  private async attempt<Result>(name: string, where: string, work: () => Promise<Result>): Promise<Result | undefined> {
    this.search.onTry?.(where);
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof SourceFailure)) throw error;
      if (this.trials.length === 0 && error instanceof ConnectionFailure) this.isUnreachable = true;
      const failure = error instanceof StatusFailure ? `The server answered ${error.status}.` : error.message;
      this.trials.push({ name, where, failure });
      return undefined;
    }
  }
}

/** Finds and tries the ways to read a site. `addresses` are the readings of what was pasted: https, then http. */
export async function discoverSite(addresses: string[], search: Search): Promise<Discovery> {
  const [address = "", ...others] = addresses;
  const survey = new Survey(address, search);
  const found = await survey.run();
  if (!survey.isUnreachable || found.successes.length > 0 || others.length === 0) return found;
  const next = await discoverSite(others, search);
  return { ...next, trials: [...found.trials, ...next.trials] };
}

/** The same for a file, which has one way. */
export async function discoverFile(path: string, { draft, now, policy = {} }: Search): Promise<Discovery> {
  const bytes = await readLimitedFile(path);
  const entry = { ...draft, type: typeOfDocument(bytes), url: undefined, path };
  const success = { name: "File", where: path, entry, yield: await tryEntry(entry, new Visit(undefined, policy), now) };
  return {
    trials: [success],
    successes: [success],
    label: nameOfFeed(bytes) ?? basename(path, extname(path)).slice(0, 80),
  };
}
