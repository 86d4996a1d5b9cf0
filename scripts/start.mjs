import { ensureBuilt } from "./ready.mjs";

ensureBuilt();
process.argv.splice(2, 0, "demo");
await import("../server/dist/entries/cli.js");
