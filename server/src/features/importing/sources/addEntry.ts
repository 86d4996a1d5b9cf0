import { mkdir, readFile } from "node:fs/promises";
import { dirname } from "node:path";
import { writeFile as writeFileAtomic } from "atomically";
import { lock } from "proper-lockfile";

import { decodeText } from "../fetching/text";
import { SourceFailure, type SourceEntry } from "./eventSource";
import { loadSourcesFile } from "./sourcesFile";

async function textOfFile(file: string): Promise<string> {
  try {
    return decodeText(await readFile(file));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === "ENOENT") return "";
    throw new SourceFailure(`Could not read ${file} (${code}).`);
  }
}

/** None while the file is missing or blank. */
export async function entriesSoFar(file: string): Promise<SourceEntry[]> {
  return (await textOfFile(file)).trim() ? loadSourcesFile(file) : [];
}

/** The list's text with one more line. Nothing else in it changes. */
function withEntry(text: string, entry: object): string {
  const list = text.trim() ? text : "[]\n";
  const lineBreak = list.includes("\r\n") ? "\r\n" : "\n";
  const end = list.lastIndexOf("]");
  const before = list.slice(0, end).trimEnd();
  const indent = /^([ \t]+)\{/m.exec(list)?.[1] ?? "  ";
  const line = JSON.stringify(entry, null, 1).replace(/\n */g, " ");
  return `${before}${before.endsWith("[") ? "" : ","}${lineBreak}${indent}${line}${lineBreak}${list.slice(end)}`;
}

/**
 * Appends the entry that `choose` makes in view of those already there, if it makes one. Commands that run at once
 * wait for each other, and a server that reads meanwhile sees the old file or the new.
 */
export async function addEntry(file: string, choose: (entries: SourceEntry[]) => object | undefined): Promise<void> {
  try {
    await mkdir(dirname(file), { recursive: true });
    const release = await lock(file, { realpath: false, retries: { retries: 100, minTimeout: 50, maxTimeout: 300 } });
    try {
      const entry = choose(await entriesSoFar(file));
      if (entry) await writeFileAtomic(file, withEntry(await textOfFile(file), entry));
    } finally {
      await release();
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code ? new SourceFailure(`Could not write ${file} (${code}). Check its folder's permissions.`) : error;
  }
}
