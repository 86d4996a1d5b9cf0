import { once } from "node:events";
import { createServer } from "node:net";

// A port is probed some time before it is used. So that nobody takes it meanwhile, it lies below those that the system
// hands out, in a slice that depends on the process.
const SLICE = 40;
const first = 11_000 + (process.pid % 500) * SLICE;
let offset = Math.floor(Math.random() * SLICE);

export async function freePort() {
  for (let tries = 0; tries < SLICE; tries++) {
    const port = first + (offset++ % SLICE);
    const probe = createServer().listen(port, "127.0.0.1");
    const isFree = await once(probe, "listening").then(
      () => true,
      () => false,
    );
    if (!isFree) continue;
    await once(probe.close(), "close");
    return port;
  }
  throw new Error(`No free port from ${first} to ${first + SLICE - 1}.`);
}
