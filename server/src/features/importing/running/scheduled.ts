import type { Services } from "../../../infrastructure/services";
import { dropSource, Editor } from "../../catalogue";
import { loadSourcesFile, SourceFailure, type SourceSettings } from "../sources";
import { sourceEntry } from "../sources/entry";
import { readRecords } from "../sources/records";
import { cleanRecords } from "../translate";
import { inChild } from "./child";
import { importSources } from "./importSources";
import type { Outcome, SourceReport } from "./outcome";
import type { Reading, ReadRequest } from "./readSource";
import { dueSources, forgetRemovedSources, noteRemovedSources } from "./sourceRuns";

// Beside the embedded database, each source is read by a process of its own.
const CHILDREN_AT_ONCE = 4;

/** Reads the sources file afresh, so that an edit needs no restart, and imports the sources that are due. */
export async function importDueSources(services: Services): Promise<void> {
  const { db, clock, log } = services;
  const { sourcesFile, ticketmasterApiKey, allowedFeedAddresses } = services.settings;
  if (!sourcesFile) return;
  const settings: SourceSettings = { ticketmasterApiKey, allowedAddresses: allowedFeedAddresses };
  const listed = await loadSourcesFile(sourcesFile);
  await noteRemovedSources(
    db,
    listed.map(({ id }) => id),
  );
  const entries = await dueSources(db, listed, settings, clock());
  const signal = services.stopping;

  function onOutcome(source: string, outcome: Outcome): void {
    log[outcome.result === "failed" ? "warn" : "info"]({ source, ...outcome }, `source ${outcome.result}`);
  }
  async function read(request: ReadRequest): Promise<Reading> {
    const reading = await inChild({ kind: "read", request }, signal);
    if (!reading) throw new SourceFailure("The importer gave no answer.");
    return reading;
  }

  try {
    if (db.embedded) {
      // It is right only with one connection, so the child only reads.
      const onReport = ({ sourceId, outcome }: SourceReport): void => onOutcome(sourceId, outcome);
      await importSources(
        { db, clock, settings, onlyDue: true, hostsAtOnce: CHILDREN_AT_ONCE, read, onReport },
        entries,
      );
    } else if (entries.length > 0) {
      const clockAheadMs = clock().getTime() - Date.now();
      await inChild({ kind: "import", databaseUrl: db.url, clockAheadMs, entries, settings }, signal, onOutcome);
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/** A source that was taken out of the file loses its events, as if its feed had stopped listing them. */
export async function retireRemovedSources({ db, clock, settings }: Services): Promise<void> {
  if (!settings.sourcesFile) return;
  const ids = (await loadSourcesFile(settings.sourcesFile)).map(({ id }) => id);
  await new Editor(db, clock).revise(async (draft) => {
    for (const id of await forgetRemovedSources(draft.tx, ids, draft.now)) await dropSource(draft, id);
  });
}

/** Syncs records in the `json` source's format as one source, in this process. Each may name its own `cityId`. */
export async function importRecords(
  services: Services,
  source: { id: string; label: string; cityId?: string },
  records: object[],
): Promise<SourceReport> {
  const entry = sourceEntry.parse({
    cityId: "berlin",
    ...source,
    type: "json",
    path: source.id,
    everyMinutes: 24 * 60,
  });
  const content = readRecords(Buffer.from(JSON.stringify(records)));
  const read = (request: ReadRequest): Promise<Reading> =>
    Promise.resolve({ cleaned: cleanRecords(content, request), warnings: [], state: {} });
  const reports: SourceReport[] = [];
  const { db, clock } = services;
  await importSources({ db, clock, settings: {}, read, onReport: (report) => reports.push(report) }, [entry]);
  const [report] = reports;
  if (!report) throw new Error("The records were not imported.");
  if ("cause" in report.outcome) throw new SourceFailure(report.outcome.cause);
  return report;
}
