import { gunzipSync, gzipSync } from "node:zlib";
import { version } from "../../../../../package.json";
import { restOf } from "../fetching/hosts";
import { MOST_PAGES, RUN_MS, type FetchPolicy } from "../fetching/policy";
import type { Validators, Visit } from "../fetching/visit";
import type { FetchRequest, FetchResult, SourceEntry } from "./eventSource";
import { digest, readingOf, type FeedContent, type FeedContext } from "./feed";

export type KnownPage<Content> = Validators & { checkedAt: number; content: Content };

export type PageParser<Content> = (bytes: Buffer, context: FeedContext & { url: string }) => Content;

/** One run of a source that has many pages. It remembers what each gave, so the next run can ask conditionally. */
export class PageRun<Content> {
  private readonly earlier: Map<string, KnownPage<Content>>;
  private readonly kept = new Map<string, KnownPage<Content>>();
  private readonly endsAt: number;
  private requests = 0;
  /** What a page gave holds only for this reader and these settings. */
  private readonly reader: string;

  constructor(
    private readonly entry: SourceEntry,
    private readonly visit: Visit,
    private readonly request: FetchRequest,
  ) {
    const { reader, pages } = request.state ?? {};
    this.reader = digest(JSON.stringify([version, entry.type, entry.charset]));
    const saved = reader === this.reader && typeof pages === "string" && gunzipSync(Buffer.from(pages, "base64"));
    this.earlier = new Map(saved ? (JSON.parse(saved.toString()) as [string, KnownPage<Content>][]) : []);
    this.endsAt = performance.now() + (visit.policy.runMs ?? RUN_MS);
  }

  /** Why this run may not ask for another page, if so. */
  limitReached(url: string): string | undefined {
    const { mostPages = MOST_PAGES, runMs = RUN_MS } = this.visit.policy;
    if (this.requests >= mostPages) return `A run asks for ${mostPages} pages at most.`;
    if (this.visit.mustStop) return "The site's Crawl-delay allows one page a run.";
    return performance.now() + restOf(url) > this.endsAt ? `A run takes ${runMs / 1000} seconds at most.` : undefined;
  }

  /** What the page gave in an earlier run. Asking keeps it for the next. */
  recall(url: string): KnownPage<Content> | undefined {
    const known = this.earlier.get(url);
    if (known && !this.kept.has(url)) this.kept.set(url, known);
    return known;
  }

  remember(url: string, content: Content, { etag, modified }: Validators = {}): Content {
    this.kept.set(url, { etag, modified, checkedAt: this.request.now.getTime(), content });
    return content;
  }

  async read(url: string, parse: PageParser<Content>, limits?: FetchPolicy): Promise<Content> {
    const { entry, request } = this;
    const known = this.recall(url);
    this.requests++;
    const document = await this.visit.page(url, known, limits);
    if (!document && known) return this.remember(url, known.content, known);
    if (!document) throw new Error("Only a conditional request can find a page unchanged.");
    const context = { now: request.now, entry, charset: entry.charset ?? document.charset, url: document.url };
    return this.remember(url, parse(document.bytes, context), document);
  }

  finish(content: FeedContent): FetchResult {
    const { now, state: earlier } = this.request;
    const state = {
      reading: readingOf(this.entry, now),
      content: digest(JSON.stringify(content)),
      reader: this.reader,
      // Packed, which also keeps from the database the characters that it cannot store.
      pages: gzipSync(JSON.stringify([...this.kept])).toString("base64"),
    };
    if (state.reading === earlier?.reading && state.content === earlier.content) return { unchanged: true, state };
    return { unchanged: false, warnings: [], ...content, state };
  }
}
