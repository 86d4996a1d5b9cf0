import ipaddr from "ipaddr.js";
import robotsParser from "robots-parser";
import { SourceFailure } from "../sources/eventSource";
import { download, LastingFailure, USER_AGENT, type Download, type DownloadOptions } from "./download";
import { inHostQueue } from "./hosts";
import type { FetchPolicy } from "./policy";
import { declaredCharset, decodeText } from "./text";

export type Validators = { etag?: string; modified?: string };

/** `url` is the address after redirects. */
export type WebDocument = Validators & { bytes: Buffer; charset?: string; url: string };

/** The server answered, but not with the document. */
export class StatusFailure extends SourceFailure {
  constructor(readonly status: number) {
    super(`The server answered ${status}. Check the source's url.`);
  }
}

type Rules = { forbids: (url: URL) => boolean; delayMs: number };
type Limits = Pick<FetchPolicy, "maxBytes" | "timeoutMs">;

// A longer Crawl-delay ends the run instead of being waited out, so it need not hold up the host's next source.
const LONGEST_REST_MS = 60_000;
// Were all of a long delay to follow robots.txt, which each run reads first, no page would ever be reached.
const REST_AFTER_ROBOTS_MS = 10_000;

function rulesIn({ status, body }: Download, address: string): Rules {
  const robots = robotsParser(address, status === 200 ? decodeText(body) : "");
  return {
    forbids: (url) => robots.isDisallowed(url.href, USER_AGENT) === true,
    delayMs: Math.max(0, robots.getCrawlDelay(USER_AGENT) ?? 0) * 1000,
  };
}

/** One run's requests, as a good guest makes them. `home` is the address that the operator wrote. */
export class Visit {
  private readonly rules = new Map<string, Promise<Rules>>();
  private readonly homeOrigin?: string;
  private homeIsPublic = false;
  private slowest = 0;

  constructor(
    home: string | undefined,
    readonly policy: FetchPolicy,
  ) {
    this.homeOrigin = home && new URL(home).origin;
  }

  /** Whether a site has asked for a longer pause between pages than one run can give. */
  get mustStop(): boolean {
    return this.slowest > LONGEST_REST_MS;
  }

  /** A document that is published to be subscribed to, which robots.txt does not govern. Null when it is unchanged. */
  feed(url: string, known?: Validators): Promise<WebDocument | null> {
    return this.get(url, known, { around: (hop, send) => this.queued(hop, send, () => 0) });
  }

  /** A page of a site, under its robots.txt. Null when it is unchanged. */
  page(url: string, known?: Validators, limits?: Limits): Promise<WebDocument | null> {
    const around: DownloadOptions["around"] = async (hop, send) => {
      const { delayMs } = await this.rulesAllowing(hop, hop.href === new URL(url).href);
      this.slowest = Math.max(this.slowest, delayMs);
      return this.queued(hop, send, () => Math.min(delayMs, LONGEST_REST_MS));
    };
    return this.get(url, known, { ...limits, around });
  }

  /** Rejects if the site's robots.txt forbids the address. */
  async requireAllowed(url: string): Promise<void> {
    await this.rulesAllowing(new URL(url), true);
  }

  protected async get(url: string, known: Validators = {}, options: DownloadOptions): Promise<WebDocument | null> {
    const headers = { "if-none-match": known.etag, "if-modified-since": known.modified };
    const reply = await download(url, { ...this.policy, ...options, headers, configured: this.mayBePrivate(url) });
    if (reply.status === 304 && (known.etag ?? known.modified)) return null;
    if (reply.status !== 200) throw new StatusFailure(reply.status);
    const { etag, "last-modified": modified, "content-type": contentType } = reply.headers;
    return { bytes: reply.body, charset: declaredCharset(contentType), url: reply.url, etag, modified };
  }

  /**
   * The operator may name a site on a private network, and its links to itself then work. Once its name has led to a
   * public address, it cannot be pointed at a private one.
   */
  private mayBePrivate(url: string): boolean {
    return !this.homeIsPublic && URL.parse(url)?.origin === this.homeOrigin;
  }

  private async queued(
    url: URL,
    send: () => Promise<Download>,
    restMs: (reply?: Download) => number,
  ): Promise<Download> {
    const reply = await inHostQueue(url, send, restMs);
    if (url.origin === this.homeOrigin && reply.ip && ipaddr.process(reply.ip).range() === "unicast")
      this.homeIsPublic = true;
    return reply;
  }

  private async rulesAllowing(url: URL, isAskedFor: boolean): Promise<Rules> {
    const pending = this.rules.get(url.origin) ?? this.readRobots(`${url.origin}/robots.txt`, isAskedFor);
    this.rules.set(url.origin, pending);
    const rules = await pending;
    if (rules.forbids(url))
      throw new LastingFailure("The site's robots.txt forbids reading this page. Ask the venue for a calendar feed.");
    return rules;
  }

  /** As in RFC 9309, no file means yes, and a failing server no. */
  private async readRobots(address: string, isAskedFor: boolean): Promise<Rules> {
    const restMs = (reply?: Download): number =>
      Math.min(reply ? rulesIn(reply, address).delayMs : 0, REST_AFTER_ROBOTS_MS);
    const reply = await download(address, {
      ...this.policy,
      configured: isAskedFor && this.mayBePrivate(address),
      around: (hop, send) => this.queued(hop, send, restMs),
    });
    if (reply.status >= 500 || reply.status === 429)
      throw new SourceFailure(`The site's robots.txt answered ${reply.status}, so the page was not read.`);
    return rulesIn(reply, address);
  }
}
