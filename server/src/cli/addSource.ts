import { existsSync } from "node:fs";
import { dirname, relative, resolve } from "node:path";
import {
  addEntry,
  discoverFile,
  discoverSite,
  entriesSoFar,
  siteOf,
  type Discovery,
  type SourceEntry,
  type Success,
  type Trial,
} from "../features/importing";
import { foldText } from "../infrastructure/text";
import { commonVariables, readEnvironment } from "./environment";
import { CommandFailure } from "./failure";
import { counted } from "./importReports";
import { localStart } from "./preview";
import { withProgress } from "./progress";
import { asCommandFailure, entryFromFlags, type SourceOptions } from "./sourceOptions";

export type AddOptions = SourceOptions & { id?: string; label?: string };

const EXAMPLES = 4;

/** People paste addresses without a scheme, and `webcal:` stands for either. */
function readingsOf(pasted: string): string[] {
  const rest = /^(?:webcals?:\/\/|(?![a-z]+:\/\/))(.*)/is.exec(pasted)?.[1];
  return rest === undefined ? [pasted] : [`https://${rest}`, `http://${rest}`];
}

function placeOf({ url, path }: Pick<SourceEntry, "url" | "path">): string | undefined {
  if (!url) return path;
  const { pathname, searchParams } = new URL(url);
  for (const name of ["format", "per_page"]) if (searchParams.get(name) !== "ical") searchParams.delete(name);
  return `${siteOf(url)}${pathname.replace(/\/$/, "")}?${searchParams.toString()}`;
}

function entryAt(entries: SourceEntry[], ways: Pick<SourceEntry, "url" | "path">[]): SourceEntry | undefined {
  const places = new Set(ways.map(placeOf));
  return entries.find((entry) => placeOf(entry) && places.has(placeOf(entry)));
}

function freeId(label: string, entries: SourceEntry[]): string {
  const slug =
    foldText(label)
      .replace(/[^a-z0-9]+/g, " ")
      .trim()
      .slice(0, 40)
      .trim()
      .replaceAll(" ", "-") || "source";
  let id = slug;
  for (let number = 2; entries.some((entry) => entry.id === id); number++) id = `${slug}-${number}`;
  return id;
}

function describeTrial(trial: Trial): string {
  const result =
    "failure" in trial ? trial.failure : counted(trial.yield.listed.length + trial.yield.held.length, "event");
  return `  ${trial.name}, ${trial.where}\n    ${result}`;
}

function describeFind({ name, where, yield: { listed, held, warnings } }: Success, { successes }: Discovery): string[] {
  const unplaced = listed.filter(
    ({ venueName, addressText, approximate }) => approximate && !venueName && !addressText,
  );
  const shows = listed.filter((event, index) => listed.findIndex(({ title }) => title === event.title) === index);
  return [
    `${name}, ${where}`,
    `${counted(listed.length, "event")} listed, ${held.length} held.`,
    ...shows
      .slice(0, EXAMPLES)
      .map((event) => `  ${localStart(event)}  ${event.title}${event.venueName && `, ${event.venueName}`}`),
    ...held.slice(0, EXAMPLES / 2).map(({ title, reason }) => `  ${"held".padEnd(16)}  ${title}: ${reason}`),
    ...warnings.map((warning) => `Warning: ${warning}`),
    ...(unplaced.length > 0
      ? [`No place is named for ${unplaced.length} of them. If all are at one venue, give the entry a defaultVenue.`]
      : []),
    ...(successes.length > 1
      ? [
          "Also readable. If one holds other events, add it by its address:",
          ...successes.slice(1, 4).map(describeTrial),
        ]
      : []),
  ];
}

function refuseTakenId(id: string | undefined, entries: SourceEntry[]): void {
  if (entries.some((entry) => entry.id === id)) throw new CommandFailure(`--id: another source has the id "${id}".`);
}

async function add(address: string, options: AddOptions, file: string): Promise<string[]> {
  const isFile = existsSync(address) || /^(?:\.{0,2}\/|[^/]*\.(?:csv|tsv|ics|json|html?)$)/i.test(address);
  const draftAt = (where: object): SourceEntry =>
    entryFromFlags(options, { id: options.id ?? "new", label: options.label ?? "New", type: "ical", ...where });
  const drafts = isFile ? [draftAt({ path: resolve(address) })] : readingsOf(address).map((url) => draftAt({ url }));
  const [draft = draftAt({})] = drafts;
  const givenId = options.id && draft.id;
  const already = ({ id }: SourceEntry): string[] => [`It is already in ${file}, as "${id}". Nothing was changed.`];
  const before = await entriesSoFar(file);
  const listed = entryAt(before, drafts);
  if (listed) return already(listed);

  const found = await withProgress((show) => {
    const search = { draft, now: new Date(), onTry: (where: string) => show(`Trying ${where}`) };
    return draft.path
      ? discoverFile(draft.path, search)
      : discoverSite(
          drafts.map(({ url = "" }) => new URL(url).href),
          search,
        );
  });
  const [best] = found.successes;
  if (!best) {
    const remedy = "Try the address of its programme page, or ask the venue for a calendar link or a spreadsheet.";
    throw new CommandFailure(
      [`Found no events to read at ${address}. Tried:`, ...found.trials.map(describeTrial), remedy].join("\n"),
    );
  }

  let report: string[] = [];
  await addEntry(file, (entries) => {
    const twin = entryAt(
      entries,
      found.successes.map(({ entry }) => entry),
    );
    if (twin) return void (report = already(twin));
    refuseTakenId(givenId, entries);
    const label = options.label ? draft.label : found.label;
    const { type, url, path, cityId, pageUrl, localTimes, dateOrder, charset } = best.entry;
    const id = givenId ?? freeId(label, entries);
    const where = { url, path: path && relative(dirname(file), path) };
    const entry = {
      id,
      type,
      label,
      ...where,
      cityId,
      pageUrl: draft.pageUrl ?? pageUrl,
      localTimes,
      dateOrder,
      charset,
    };
    // An entry that the file's reader refuses would stop every import.
    entryFromFlags(options, entry);
    report = [...describeFind(best, found), `Added "${label}" to ${file} as "${id}" (${type}).`];
    return entry;
  });
  return report;
}

export async function addSource(address: string, options: AddOptions): Promise<void> {
  const { SOURCES_FILE } = readEnvironment(commonVariables.pick({ SOURCES_FILE: true }));
  if (!SOURCES_FILE)
    throw new CommandFailure("Set SOURCES_FILE to the JSON file that lists your sources. It is created if need be.");
  console.log((await add(address.trim(), options, SOURCES_FILE).catch(asCommandFailure)).join("\n"));
}
