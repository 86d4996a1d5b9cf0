import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { expoEnv, root, run } from "./run.mjs";

const output = join(root, "mobile/dist/web");

run("npx", ["expo", "export", "--platform", "web", "--output-dir", "dist/web"], {
  cwd: join(root, "mobile"),
  env: { ...expoEnv, WEB_BASE_URL: "/app" },
});

for (const file of readdirSync(output, { recursive: true }).filter((name) => /\.(js|ttf)$/.test(name))) {
  const bytes = readFileSync(join(output, file));
  writeFileSync(join(output, `${file}.gz`), gzipSync(bytes, { level: 9 }));
  writeFileSync(
    join(output, `${file}.br`),
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  );
}
