import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { createInterface } from "node:readline";
import { packagePath } from "../src/infrastructure/paths";
import { freePort } from "./ports";
import { TEST_SECRET } from "./testServer";

/** The program from source, which a test run bundles once. With `built`, the bundle that `npm run build` made. */
export function cliArguments(built = false) {
  const entries = built ? packagePath("server/dist/entries") : process.env.TEST_ENTRIES;
  return entries ? [`${entries}/cli.js`] : ["--import", "tsx", packagePath("server/src/entries/cli.ts")];
}

/** All that `serve` requires but a database. Nothing listens at its SMTP_URL. */
export async function serveSettings(port: string) {
  return {
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SECRET_KEY: TEST_SECRET,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: "hello@example.org",
    CONTACT_EMAIL: "help@example.org",
  };
}

/** `serve` as a process of its own. `env` needs DATABASE_URL, and DATA_DIR and SMTP_URL where they matter. */
export async function startServerProcess(env: Record<string, string>, { built = false, program = "" } = {}) {
  const port = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...(program ? [program] : cliArguments(built)), "serve"], {
    env: { ...process.env, ...(await serveSettings(port)), ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const lines = createInterface({ input: child.stdout });
  const logLines: string[] = [];
  lines.on("line", (line) => logLines.push(line));
  await new Promise<void>((resolve, reject) => {
    lines.on("line", (line) => line.includes("Server listening") && resolve());
    void exited.then(() => reject(new Error("The server exited before it listened.")));
  });
  return {
    url,
    port,
    pid: child.pid!,
    lines,
    logLines,
    exited,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
}

/** The most memory that a process has used. Only Linux tells: elsewhere it is 0. */
export async function peakMegabytes(pid: number) {
  if (!existsSync("/proc/self/status")) return 0;
  return Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${pid}/status`, "utf8"))![1]) / 1024;
}
