// The demo and Expo's dev server, for a phone on the same network. Arguments go to `expo start`.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { ensureBuilt } from "./ready.mjs";
import { expoCli, expoEnv, root } from "./run.mjs";

/** Home routers' range first, since the other private ranges are often a container's or a VPN's. */
function networkAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith("192.168.")) ?? addresses[0];
}

const HOST = process.env.HOST || "0.0.0.0";
const PORT = process.env.PORT || "3000";
const address = HOST === "0.0.0.0" ? networkAddress() : HOST;
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set HOST=127.0.0.1 for a simulator.");
  process.exit(1);
}

ensureBuilt();
const serverUrl = `http://${address}:${PORT}`;
console.log(`The phone will use ${serverUrl}. If it cannot reach that, set HOST to this computer's Wi-Fi address.`);

const demo = spawn(process.execPath, ["server/dist/entries/cli.js", "demo"], {
  cwd: root,
  env: { ...process.env, HOST, PORT },
  stdio: ["ignore", "inherit", "inherit"],
});
const expo = spawn(process.execPath, [expoCli, "start", ...process.argv.slice(2)], {
  cwd: join(root, "mobile"),
  env: { ...process.env, ...expoEnv, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  stdio: "inherit",
});

// Neither is of use without the other.
const stop = () => [demo, expo].forEach((child) => child.killed || child.kill());
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stop);
for (const child of [demo, expo]) {
  child.on("exit", (status) => {
    process.exitCode ||= status ?? 0;
    stop();
  });
}
