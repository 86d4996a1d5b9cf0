import robotsParser from "robots-parser";
import { SourceFailure } from "../sources/eventSource";
import { download, USER_AGENT, type DownloadOptions } from "./download";

/** Rejects unless the site lets us read the page. As in RFC 9309, no file means yes, and a failing server no. */
export async function obeyRobots(page: URL, options: DownloadOptions): Promise<void> {
  const address = new URL("/robots.txt", page).href;
  const { status, body } = await download(address, options);
  if (status >= 500 || status === 429)
    throw new SourceFailure(`The site's robots.txt answered ${status}, so the page was not read.`);
  if (status === 200 && robotsParser(address, new TextDecoder().decode(body)).isDisallowed(page.href, USER_AGENT))
    throw new SourceFailure("The site's robots.txt forbids reading this page. Ask the venue for a calendar feed.");
}
