import { memoized } from "../../../../infrastructure/memo";
import { DAY } from "../../../../infrastructure/time";
import { LastingFailure } from "../../fetching/download";
import { MEGABYTE } from "../../fetching/policy";
import { StatusFailure, type Visit } from "../../fetching/visit";
import { SourceFailure, type EventSource, type SourceEntry } from "../eventSource";
import { pageAddress } from "../html";
import { PageRun, type PageParser } from "../pageRun";
import { kindOf, type ProgrammeLinks } from "./links";
import { hasDate, joinPages, parsePage, type Page } from "./page";

const MOST_LIST_PAGES = 20;
const MOST_LINKS = 1000;
const LINKED_PAGE = { maxBytes: 5 * MEGABYTE, timeoutMs: 20_000 };
// Links of one kind are given up when this many of them have led to no event, and all at four times as many.
const TRIES_OF_A_KIND = 12;
// Each run looks again at this many pages that nothing says have changed. If one has, it looks at all.
const SPOT_CHECKS = 2;

type Link = ProgrammeLinks["pages"][number];

/** An event's page is its link when it names none. Its own links are not followed. */
const parseEventPage: PageParser<Page> = (bytes, context) => {
  const { events, skipped, ...page } = parsePage(bytes, context);
  return {
    ...page,
    events: events.filter(hasDate).map((event) => ({ ...event, officialUrl: event.officialUrl ?? context.url })),
    skipped: skipped.map((skip) => ({ ...skip, title: new URL(context.url).pathname })),
    links: undefined,
  };
};

function failedPage(url: string, failure: SourceFailure): Page {
  const status = failure instanceof StatusFailure ? failure.status : undefined;
  const reason = status ? `The page answered ${status}.` : failure.message;
  const isWhole = failure instanceof LastingFailure || status === 404 || status === 410;
  return { events: [], skipped: [{ title: new URL(url).pathname, cause: "unreadable", reason }], isWhole };
}

/** One run over a programme: its list, the list's next pages, and the pages that they link to. */
class Crawl {
  /** Why some of the site was not read. */
  cutShort?: string;
  private readonly lists = new Map<string, Page>();
  private readonly linked = new Map<string, Page>();
  private readonly links = new Map<string, Link>();
  private readonly earlierWording = new Map<string, string>();
  private readonly asked = new Set<string>();
  private readonly kindOf = memoized(kindOf);
  private isToldToStop = false;

  constructor(
    private readonly run: PageRun<Page>,
    private readonly now: number,
  ) {}

  get pages(): Page[] {
    const linked = [...this.links.keys()].flatMap((url) => this.linked.get(url) ?? []);
    return [...this.lists.values(), ...linked];
  }

  async readLists(firstUrl: string): Promise<void> {
    const seen = new Set<string>();
    for (let url: string | undefined = firstUrl; url && !this.lists.has(url);) {
      if (this.lists.size === MOST_LIST_PAGES) {
        this.cutShort = `A run reads ${MOST_LIST_PAGES} pages of a list at most.`;
        return;
      }
      for (const link of this.run.recall(url)?.content.links?.pages ?? [])
        this.earlierWording.set(link.url, link.wording);
      const page: Page | undefined =
        url === firstUrl ? await this.run.read(url, parsePage) : await this.tryPage(url, parsePage);
      if (!page) return;
      this.lists.set(url, page);
      // Even a page that is gone for good says nothing of the pages after it.
      if (!page.links) this.cutShort = "A page of the list could not be read.";

      const before = seen.size;
      for (const { title, start } of page.events) seen.add(`${title}|${start}`);
      for (const link of page.links?.pages ?? []) {
        seen.add(link.url);
        if (this.links.size >= MOST_LINKS) this.cutShort = `A source follows ${MOST_LINKS} links at most.`;
        else if (!this.links.has(link.url)) this.links.set(link.url, link);
      }
      // A calendar has a next month for ever.
      url = seen.size > before ? page.links?.next : undefined;
    }
  }

  /** New and reworded links first, then the pages that are due, and a few others. */
  async readLinks(): Promise<void> {
    for (const url of this.lists.keys()) this.links.delete(url);
    const checkedAt = new Map<string, number>();
    for (const { url } of this.links.values()) {
      const known = this.run.recall(url);
      if (!known) continue;
      this.linked.set(url, known.content);
      checkedAt.set(url, known.checkedAt);
    }
    for (const { url, wording } of this.links.values()) {
      const isNew = !checkedAt.has(url) && this.isPromising(url);
      if (isNew || (checkedAt.has(url) && this.earlierWording.get(url) !== wording)) await this.readLinked(url);
    }

    let [spotChecks, foundChange] = [SPOT_CHECKS, false];
    for (const [url, lastChecked] of [...checkedAt].sort((a, b) => a[1] - b[1])) {
      const before = this.linked.get(url);
      if (!before || this.asked.has(url)) continue;
      const hasEvents = before.events.length + before.skipped.length > 0;
      const isDue = this.now - lastChecked >= (hasEvents ? DAY : 7 * DAY);
      if (!isDue && !(hasEvents && (foundChange || spotChecks-- > 0))) continue;
      await this.readLinked(url);
      foundChange ||= JSON.stringify(this.linked.get(url)?.events) !== JSON.stringify(before.events);
    }
  }

  private isPromising(url: string): boolean {
    if (this.linked.size >= 4 * TRIES_OF_A_KIND && this.pages.every(({ events }) => events.length === 0)) return false;
    const kind = this.kindOf(url);
    const tried = [...this.linked].filter(([other]) => this.kindOf(other) === kind);
    return tried.length < TRIES_OF_A_KIND || tried.some(([, { events }]) => events.length > 0);
  }

  private async readLinked(url: string): Promise<void> {
    this.asked.add(url);
    const page = await this.tryPage(url, parseEventPage);
    if (page) this.linked.set(url, page);
  }

  /** A page that fails for now keeps what it last gave. Undefined when it was not asked for and is not known. */
  private async tryPage(url: string, parse: PageParser<Page>): Promise<Page | undefined> {
    const known = this.run.recall(url)?.content;
    const limit = this.isToldToStop ? "The site asked us to slow down." : this.run.limitReached(url);
    if (limit) {
      this.cutShort = limit;
      return known;
    }
    try {
      return await this.run.read(url, parse, LINKED_PAGE);
    } catch (error) {
      if (!(error instanceof SourceFailure)) throw error;
      this.isToldToStop = error instanceof StatusFailure && error.status === 429;
      const failed = failedPage(url, error);
      return failed.isWhole ? this.run.remember(url, failed) : { ...known, ...failed, events: known?.events ?? [] };
    }
  }
}

/** The schema.org events of a programme page, and of the pages that it leads to. */
export function siteSource(entry: SourceEntry, url: string, visit: Visit): EventSource {
  return {
    entry,
    async fetch(request) {
      const run = new PageRun<Page>(entry, visit, request);
      const crawl = new Crawl(run, request.now.getTime());
      await crawl.readLists(pageAddress(url) ?? url);
      await crawl.readLinks();
      const { pages, cutShort } = crawl;
      const content = { ...joinPages(pages, request.now), baseUrl: pages[0]?.url };
      if (!cutShort) return run.finish(content);
      return run.finish({
        ...content,
        extent: "partial",
        warnings: [`Not every page was read, so nothing is unlisted. ${cutShort}`],
      });
    },
  };
}
