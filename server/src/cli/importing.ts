import { collectGarbageEarly, importSources } from "../features/importing/running/importSources";
import { countChanges, type ChangeCounts } from "../features/importing/running/outcome";
import { listSourceRuns } from "../features/importing/running/sourceRuns";
import { loadSourcesFile, SourceFailure, type SourceEntry } from "../features/importing/sources";
import { withDatabase } from "./database";
import { commonVariables, readEnvironment } from "./environment";
import { CommandFailure } from "./failure";
import { counted, describeChanges, describeReport, describeRun } from "./importReports";

const sourceVariables = commonVariables.pick({ SOURCES_FILE: true, TICKETMASTER_API_KEY: true });

export async function readSources(file: string): Promise<SourceEntry[]> {
  try {
    return await loadSourcesFile(file);
  } catch (error) {
    throw error instanceof SourceFailure ? new CommandFailure(error.message) : error;
  }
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

export async function importNow(onlyId?: string): Promise<void> {
  const env = readEnvironment(sourceVariables);
  const entries = await chosenSources(env.SOURCES_FILE, onlyId);
  collectGarbageEarly();
  const totals: ChangeCounts = {};
  const failures: string[] = [];
  let imported = 0;
  await withDatabase(async (db) => {
    let started = 0;
    await importSources(
      {
        db,
        clock: () => new Date(),
        settings: { ticketmasterApiKey: env.TICKETMASTER_API_KEY },
        onStart: ({ id }) => console.log(`[${++started}/${entries.length}] reading ${id}`),
        onReport(report) {
          const { sourceId, outcome, changes } = report;
          if (outcome.result === "failed") failures.push(`  ${sourceId}: ${outcome.cause}`);
          else if (outcome.result !== "off") imported++;
          countChanges(changes, totals);
          console.log(describeReport(report));
        },
      },
      entries,
    );
  });

  console.log(`Imported ${imported} of ${counted(entries.length, "source")}: ${describeChanges(totals)}.`);
  if (failures.length > 0) {
    throw new CommandFailure(
      [`${counted(failures.length, "source")} failed and changed nothing:`, ...failures].join("\n"),
    );
  }
}

export async function showSources(): Promise<void> {
  const { SOURCES_FILE } = readEnvironment(sourceVariables);
  const entries = SOURCES_FILE ? await readSources(SOURCES_FILE) : undefined;
  await withDatabase(async (db) => {
    const runs = await listSourceRuns(db);
    const isRemoved = (id: string): boolean => entries?.every((entry) => entry.id !== id) ?? false;
    const waiting = (entries ?? []).filter(({ id }) => runs.every((run) => run.id !== id));
    const blocks = [
      ...runs.map((run) => describeRun(run, isRemoved(run.id) ? ", not in the sources file" : "")),
      ...waiting.map(({ id, label }) => `${id} (${label})\n  never run`),
    ];
    console.log(blocks.join("\n\n") || "No source has run. List some in SOURCES_FILE, then run `import`.");
  });
}
