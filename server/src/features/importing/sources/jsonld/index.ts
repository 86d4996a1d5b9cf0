import type { FetchPolicy } from "../../fetching/policy";
import { obeyRobots } from "../../fetching/robots";
import type { EventSource, SourceEntry } from "../eventSource";
import { feedSource } from "../feed";
import { readPage } from "./page";

export function pageSource(entry: SourceEntry, policy: FetchPolicy): EventSource {
  const page = feedSource(entry, readPage, { ...policy, beforeRedirect: (url) => obeyRobots(url, policy) });
  return {
    entry,
    async fetch(request) {
      if (entry.url) await obeyRobots(new URL(entry.url), { ...policy, configured: true });
      return page.fetch(request);
    },
  };
}
