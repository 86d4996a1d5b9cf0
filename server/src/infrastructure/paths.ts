import { fork, type ChildProcess } from "node:child_process";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";

// This file and the bundle that holds it (server/dist/entries) are both three folders below the root.
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../../${relative}`, import.meta.url));
}

/** Starts `src/entries/<name>.ts`, or its bundle, as a child process. */
export function forkEntry(name: string, args: string[] = []): ChildProcess {
  const extension = extname(import.meta.url);
  return fork(fileURLToPath(new URL(`../entries/${name}${extension}`, import.meta.url)), args, {
    execArgv: extension === ".ts" ? ["--import", "tsx"] : [],
    serialization: "advanced",
  });
}
