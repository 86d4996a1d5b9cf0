import { readFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { root } from "./run.mjs";

const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));

/**
 * Bundles the server's entries into `outdir`, which must lie three folders below the root (see `packagePath`).
 * @param {string} outdir @param {string[]} [moreEntries]
 */
export async function bundleServer(outdir, moreEntries = []) {
  await build({
    absWorkingDir: root,
    entryPoints: ["server/src/entries/*.ts", ...moreEntries],
    entryNames: "[name]",
    outdir,
    bundle: true,
    splitting: true,
    platform: "node",
    target: "node20",
    format: "esm",
    // The root package's dependencies are those that load files of their own. An install brings nothing else.
    external: Object.keys(dependencies),
    banner: {
      js: 'import { createRequire as makeRequire } from "node:module"; const require = makeRequire(import.meta.url);',
    },
    logLevel: "warning",
  });
}
