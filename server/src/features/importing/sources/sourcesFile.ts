import { dirname, resolve } from "node:path";
import type * as z from "zod";
import { readLimitedFile } from "../fetching/files";
import { sourceEntry, type SourceEntry } from "./entry";
import { SourceFailure } from "./eventSource";
import { isObject, parseJson, textOf } from "./json";

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === "unrecognized_keys")
    return `${issue.keys.map((key) => [...issue.path, key].join(".")).join(", ")}: there is no such field`;
  return issue.path.length > 0 ? `${issue.path.join(".")}: ${issue.message}` : issue.message;
}

/** Rejects with a `SourceFailure` that names every wrong entry and field. */
export async function loadSourcesFile(file: string): Promise<SourceEntry[]> {
  const listed = parseJson(await readLimitedFile(file), `The sources file ${file}`);
  if (!Array.isArray(listed)) throw new SourceFailure(`The sources file ${file} must be a list: [{"id": …}, …].`);

  const entries = new Map<string, SourceEntry>();
  const faults: string[] = [];
  listed.forEach((given: unknown, index) => {
    const id = isObject(given) ? textOf(given.id) : undefined;
    const name = `  entry ${index + 1}${id ? ` ("${id}")` : ""}`;
    const { data: entry, error } = sourceEntry.safeParse(given);
    if (!entry) faults.push(...error.issues.map((issue) => `${name}, ${describeIssue(issue)}`));
    else if (entries.has(entry.id)) faults.push(`${name}, id: an earlier entry has the same id`);
    else entries.set(entry.id, entry.path ? { ...entry, path: resolve(dirname(file), entry.path) } : entry);
  });
  if (faults.length > 0) throw new SourceFailure([`The sources file ${file} has mistakes:`, ...faults].join("\n"));
  return [...entries.values()];
}
