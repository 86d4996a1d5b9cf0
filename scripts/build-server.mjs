import { rmSync } from "node:fs";
import { join } from "node:path";
import { bundleServer } from "./bundle-server.mjs";
import { root } from "./run.mjs";

rmSync(join(root, "server/dist"), { recursive: true, force: true });
await bundleServer("server/dist/entries");
