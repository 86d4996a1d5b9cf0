import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { markdown, type Html } from "./html";

/** `/child-safety` is replaced by `child-safety.md`. */
export function legalFileName(pagePath: string): string {
  return `${pagePath.slice(1)}.md`;
}

/** The operator's own text for a page, if there is one. It is read each time, so an edit needs no restart. */
export async function readLegalText(folder: string, pagePath: string): Promise<Html | undefined> {
  const file = (await readdir(folder)).find((name) => name.toLowerCase() === legalFileName(pagePath));
  return file === undefined ? undefined : markdown(new TextDecoder().decode(await readFile(join(folder, file))));
}
