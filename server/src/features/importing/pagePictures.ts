import pLimit from "p-limit";
import { sql } from "../../infrastructure/database";
import { fileUnder } from "../../infrastructure/memo";
import type { Services } from "../../infrastructure/services";
import { DAY, MINUTE, shifted } from "../../infrastructure/time";
import { LastingFailure } from "./fetching/download";
import { restOf, siteOf } from "./fetching/hosts";
import { MEGABYTE } from "./fetching/policy";
import { decodePage } from "./fetching/text";
import { Visit } from "./fetching/visit";
import { loadSourcesFile, SourceFailure } from "./sources";
import { parseHtml, sharePictureOf } from "./sources/html";
import { isNamedAsLogo } from "./sources/logos";

const LOOK_AHEAD = 30 * DAY;
const PAGES_OF_A_SITE = 10;
const SITES_A_RUN = 20;
const SITES_AT_ONCE = 4;
const RUN_MS = MINUTE;
const PAGE = { maxBytes: 5 * MEGABYTE, timeoutMs: 10_000 };
// The tag is in the head, and this runs beside members' requests.
const HEAD_BYTES = 200_000;
// Addresses that are reserved for examples, as samples have.
const NO_SITE = /(?:^|\.)example\.(?:com|net|org)$/;

type EventPage = { url: string; title: string };

/** The pages of one show each that have not been looked at lately, soonest first. Only sources on the web count. */
async function pagesToRead({ db, clock }: Services, sourcesFile: string): Promise<Map<string, EventPage[]>> {
  const sourceIds = (await loadSourcesFile(sourcesFile)).flatMap(({ id, type, url }) =>
    url && type !== "ticketmaster" ? id : [],
  );
  const now = clock();
  const pages = await db.many<EventPage>(sql`
    SELECT official_url AS url, min(title) AS title FROM events
    WHERE on_list AND starts_at BETWEEN ${now} AND ${shifted(now, LOOK_AHEAD)} AND image_url IS NULL
      AND source_ids && ${sourceIds}::text[] AND official_url ~ '^https?://[^/]+/.'
      AND NOT EXISTS (SELECT FROM page_pictures WHERE page_key = md5(official_url) AND check_again_at > ${now})
    GROUP BY official_url HAVING min(title) = max(title) ORDER BY min(starts_at)`);
  const bySite = new Map<string, EventPage[]>();
  for (const page of pages) {
    if (URL.canParse(page.url) && !NO_SITE.test(siteOf(page.url))) fileUnder(bySite, siteOf(page.url), page);
  }
  return bySite;
}

type Finding = EventPage & { imageUrl?: string; checkAgainAt: Date; failed?: boolean };

async function lookAt(page: EventPage, visit: Visit, now: Date): Promise<Finding> {
  try {
    const document = await visit.page(page.url, undefined, PAGE);
    const head = document ? decodePage(document.bytes.subarray(0, HEAD_BYTES), document.charset) : "";
    const picture = sharePictureOf(parseHtml(head, document?.url));
    return {
      ...page,
      imageUrl: picture && !isNamedAsLogo(picture) ? picture : undefined,
      checkAgainAt: shifted(now, LOOK_AHEAD),
    };
  } catch (error) {
    if (!(error instanceof SourceFailure)) throw error;
    const failed = !(error instanceof LastingFailure);
    return { ...page, checkAgainAt: shifted(now, failed ? 3 * DAY : LOOK_AHEAD), failed };
  }
}

async function readSite(services: Services, site: string, pages: EventPage[], endsAt: number): Promise<void> {
  const { db, clock, settings, stopping } = services;
  // No address here is the operator's, so none may be private.
  const visit = new Visit(undefined, { allowedAddresses: settings.allowedFeedAddresses, timeoutMs: PAGE.timeoutMs });
  const home = { url: new URL("/", pages[0]?.url).href, title: "" };
  const knowsHome = await db.maybe(
    sql`SELECT FROM page_pictures WHERE site = ${site} AND title_key = md5('') AND check_again_at > ${clock()}`,
  );
  const findings: Finding[] = [];
  for (const page of [...(knowsHome ? [] : [home]), ...pages.slice(0, PAGES_OF_A_SITE)]) {
    if (stopping.aborted || visit.mustStop || performance.now() + restOf(page.url) > endsAt) break;
    findings.push(await lookAt(page, visit, clock()));
    if (findings.filter(({ failed }) => failed).length === 2) break;
  }
  if (stopping.aborted) return;

  // Together, so that no member sees a logo before it is known as one.
  await db.transaction(async (tx) => {
    for (const { url, title, imageUrl = null, checkAgainAt } of findings) {
      await tx.run(sql`
        INSERT INTO page_pictures (page_key, site, title_key, image_url, check_again_at)
        VALUES (md5(${url}), ${site}, md5(${title}), ${imageUrl}, ${checkAgainAt})
        ON CONFLICT (page_key) DO UPDATE
        SET title_key = excluded.title_key,
            image_url = excluded.image_url, check_again_at = excluded.check_again_at, is_logo = false`);
    }
    await tx.run(sql`
      UPDATE page_pictures SET is_logo = true
      WHERE site = ${site} AND NOT is_logo AND image_url IN (
        SELECT image_url FROM page_pictures WHERE site = ${site}
        GROUP BY image_url HAVING count(DISTINCT title_key) > 1)`);
  });
}

/** Notes the picture that an event's page gives for sharing. The picture itself is fetched when a member asks. */
export async function findPagePictures(services: Services): Promise<void> {
  const { db, clock, settings } = services;
  if (!settings.sourcesFile) return;
  await db.run(sql`DELETE FROM page_pictures WHERE check_again_at < ${shifted(clock(), -LOOK_AHEAD)}`);
  const sites = [...(await pagesToRead(services, settings.sourcesFile))].slice(0, SITES_A_RUN);
  const [atOnce, endsAt] = [pLimit(SITES_AT_ONCE), performance.now() + RUN_MS];
  await Promise.all(sites.map(([site, pages]) => atOnce(() => readSite(services, site, pages, endsAt))));
}
