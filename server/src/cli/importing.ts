import {
  collectGarbageEarly,
  heldReasons,
  importSources,
  listSourceHealth,
  loadSourcesFile,
  type SourceEntry,
  type SourceReport,
} from "../features/importing";
import { withDatabase } from "./database";
import { commonVariables, readEnvironment } from "./environment";
import { CommandFailure } from "./failure";
import { counted, describeHealth, describeReport, ImportSummary } from "./importReports";
import { withProgress } from "./progress";
import { asCommandFailure } from "./sourceOptions";

export type ImportOptions = { source?: string; verbose?: boolean };

const sourceVariables = commonVariables.pick({ SOURCES_FILE: true, TICKETMASTER_API_KEY: true });

export function readSources(file: string): Promise<SourceEntry[]> {
  return loadSourcesFile(file).catch(asCommandFailure);
}

async function chosenSources(file: string | undefined, onlyId: string | undefined): Promise<SourceEntry[]> {
  if (!file) throw new CommandFailure("Set SOURCES_FILE to the JSON file that lists your sources.");
  const entries = await readSources(file);
  if (onlyId === undefined) return entries;
  const chosen = entries.find(({ id }) => id === onlyId.trim());
  if (chosen) return [chosen];
  throw new CommandFailure(
    `${file} has no source "${onlyId}". Its ids are: ${entries.map(({ id }) => id).join(", ")}.`,
  );
}

export async function importNow({ source, verbose }: ImportOptions): Promise<void> {
  const env = readEnvironment(sourceVariables);
  const entries = await chosenSources(env.SOURCES_FILE, source);
  collectGarbageEarly();
  const summary = new ImportSummary();
  const reports: SourceReport[] = [];
  await withDatabase(async (db) => {
    await withProgress((show) => {
      const reading = new Set<string>();
      const showProgress = (): void =>
        show(`${summary.finished} of ${entries.length} done; reading ${[...reading].join(", ")}`);
      const importer = { db, clock: () => new Date(), settings: { ticketmasterApiKey: env.TICKETMASTER_API_KEY } };
      function onStart({ id }: SourceEntry): void {
        reading.add(id);
        showProgress();
      }
      function onReport(report: SourceReport): void {
        reading.delete(report.sourceId);
        summary.add(report);
        if (verbose) reports.push(report);
        showProgress();
      }
      return importSources({ ...importer, onStart, onReport }, entries);
    });

    const ids = entries.map(({ id }) => id);
    for (const report of reports.sort((a, b) => ids.indexOf(a.sourceId) - ids.indexOf(b.sourceId)))
      console.log(`${describeReport(report, await heldReasons(db, [report.sourceId], new Date()))}\n`);
    console.log(summary.describe(await heldReasons(db, ids, new Date())));
  });
  if (summary.failures.length > 0) throw new CommandFailure(summary.describeFailures(verbose));
}

export async function showSources(): Promise<void> {
  const { SOURCES_FILE } = readEnvironment(sourceVariables);
  const entries = SOURCES_FILE ? await readSources(SOURCES_FILE) : undefined;
  await withDatabase(async (db) => {
    const now = new Date();
    const sources = await listSourceHealth(db, now, entries);
    if (sources.length === 0)
      return console.log("There are no sources. Add one with `sources add`, then run `import`.");
    console.log(describeHealth(sources, now));
    const failing = sources.filter(({ ok }) => !ok).length;
    if (failing > 0)
      throw new CommandFailure(`${failing} of ${counted(sources.length, "source")} failed when last run.`);
  });
}
