import type { Visit } from "../fetching/visit";
import { SourceFailure, type EventSource, type SourceEntry } from "./eventSource";
import type { FeedContent, FeedContext } from "./feed";
import { withoutLogo } from "./logos";
import { PageRun } from "./pageRun";

/** One reply of several. While it has a `next`, its extent is `partial`, which is right for a saved reply. */
export type Reply = FeedContent & { next?: string };

export type ReplyReader = (bytes: Buffer, context: FeedContext) => Reply;

/** A site behind a proxy can name itself wrongly, so only the path and query of its next page are believed. */
function onSameSite(next: string, current: string): string {
  const { pathname = "", search = "" } = URL.parse(next, current) ?? {};
  return Object.assign(new URL(current), { pathname, search }).href;
}

/** A source whose replies each name the next. The first must be readable; a later one that fails ends the run. */
export function pagedSource(entry: SourceEntry, firstUrl: string, read: ReplyReader, visit: Visit): EventSource {
  return {
    entry,
    async fetch(request) {
      const run = new PageRun<Reply>(entry, visit, request);
      const parse: ReplyReader = (bytes, context) => {
        const reply = read(bytes, context);
        return { baseUrl: context.url, ...reply, next: reply.next && onSameSite(reply.next, context.url ?? firstUrl) };
      };
      const first = await run.read(firstUrl, parse);
      const replies = new Map([[firstUrl, first]]);
      let [last, stop] = [first, undefined as string | undefined];
      while (last.next && !stop) {
        const url = last.next;
        stop = replies.has(url) ? "It leads back to an earlier page." : run.limitReached(url);
        try {
          if (!stop) replies.set(url, (last = await run.read(url, parse)));
        } catch (error) {
          if (!(error instanceof SourceFailure)) throw error;
          stop = error.message;
        }
      }
      return run.finish({
        records: withoutLogo([...replies.values()].flatMap(({ records }) => records)),
        skipped: [...replies.values()].flatMap(({ skipped }) => skipped),
        extent: last.extent,
        warnings: stop ? [`Page ${replies.size + 1} was not read, so nothing is unlisted. ${stop}`] : [],
        baseUrl: first.baseUrl,
      });
    },
  };
}
