import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { root } from "./run.mjs";

const { dependencies } = JSON.parse(readFileSync(join(root, "package.json"), "utf8"));

rmSync(join(root, "server/dist"), { recursive: true, force: true });
await build({
  absWorkingDir: root,
  entryPoints: ["server/src/entries/*.ts"],
  outdir: "server/dist/entries",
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
