import { HOUR, MINUTE, utcDate } from "../../../../infrastructure/time";
import { ConnectionFailure, download, type Download } from "../../fetching/download";
import type { FetchPolicy } from "../../fetching/policy";
import { SourceFailure, type SourceState } from "../eventSource";
import { numberOf, parseJson } from "../json";
import { errorCodeOf } from "./replies";

const CALLS_A_DAY = 5000;
// Five a second are allowed.
const GAP_MS = 250;
const BACK_OFF_MS = [1000, 4000, 15_000];

export type Pause = (milliseconds: number) => Promise<unknown>;

type Access = { base: string; key: string; policy: FetchPolicy; pause: Pause };

/** Calls the API inside its rate and quota, for the length of one fetch. */
export class DiscoveryClient {
  private callsToday: number;
  private restUntil: number;
  private hasCalled = false;

  constructor(
    private readonly access: Access,
    private readonly now: Date,
    saved: SourceState = {},
  ) {
    this.callsToday = saved.day === utcDate(now) ? Number(saved.calls) : 0;
    this.restUntil = Number(saved.restUntil ?? 0);
  }

  get state(): SourceState {
    return { day: utcDate(this.now), calls: this.callsToday, restUntil: this.restUntil };
  }

  /** Null for a 404. */
  async get(path: string, query: Record<string, string> = {}): Promise<unknown> {
    const url = new URL(`${this.access.base}/${path}`);
    url.search = new URLSearchParams({ ...query, locale: "*", apikey: this.access.key }).toString();
    for (let attempt = 0; ; attempt++) {
      const reply = await this.call(url.href);
      const isFailure = reply instanceof ConnectionFailure;
      if (!isFailure && reply.status !== 429 && reply.status < 500) return this.read(reply);

      const askedMs = isFailure ? 0 : (numberOf(reply.headers["retry-after"]) ?? 0) * 1000;
      const backOffMs = BACK_OFF_MS[attempt];
      if (backOffMs === undefined || askedMs > MINUTE) {
        if (isFailure) throw reply;
        if (reply.status === 429)
          this.restUntil = Math.max(this.restUntil, this.now.getTime() + Math.min(24 * HOUR, askedMs || HOUR));
        throw new SourceFailure(`Ticketmaster keeps answering ${reply.status}. A later run will try again.`);
      }
      this.checkQuota();
      await this.access.pause(Math.max(backOffMs, askedMs));
    }
  }

  private checkQuota(): void {
    if (this.callsToday >= CALLS_A_DAY)
      throw new SourceFailure(`Today's quota of ${CALLS_A_DAY} Ticketmaster calls is spent.`);
    if (this.restUntil > this.now.getTime())
      throw new SourceFailure(`Ticketmaster's quota is spent until ${new Date(this.restUntil).toISOString()}.`);
  }

  private async call(url: string): Promise<Download | ConnectionFailure> {
    this.checkQuota();
    if (this.hasCalled) await this.access.pause(GAP_MS);
    this.hasCalled = true;
    this.callsToday++;
    try {
      const reply = await download(url, { ...this.access.policy, configured: true });
      // The headers count the calls of every source that shares the key.
      if (numberOf(reply.headers["rate-limit-available"]) === 0) {
        const resetAt = numberOf(reply.headers["rate-limit-reset"]) ?? this.now.getTime() + HOUR;
        this.restUntil = Math.min(resetAt, this.now.getTime() + 24 * HOUR);
      }
      return reply;
    } catch (error) {
      if (error instanceof ConnectionFailure) return error;
      throw error;
    }
  }

  private read({ status, body }: Download): unknown {
    if (status === 404) return null;
    if (status === 401 || status === 403)
      throw new SourceFailure(`Ticketmaster refused the key (${status}). Check TICKETMASTER_API_KEY.`);
    const reply = parseJson(body, `Ticketmaster's reply (${status})`);
    if (status === 200) return reply;
    throw new SourceFailure(`Ticketmaster refused the request (${errorCodeOf(reply) ?? status}).`);
  }
}
