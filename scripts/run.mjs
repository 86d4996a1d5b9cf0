import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("..", import.meta.url));

/**
 * Runs a program to its end, and exits with its status if it fails.
 * @param {string} program @param {string[]} args @param {{ cwd?: string, env?: Record<string, string> }} [options]
 */
export function run(program, args, { cwd = root, env } = {}) {
  // On Windows, npm and npx are batch files.
  const shell = process.platform === "win32" && program !== process.execPath;
  const { status, error } = spawnSync(program, args, { cwd, env: { ...process.env, ...env }, stdio: "inherit", shell });
  if (status === 0) return;
  console.error(`Failed: ${program} ${args.join(" ")}${error ? ` (${error.message})` : ""}`);
  process.exit(status ?? 1);
}

/** Expo's commands then reach no service of Expo's. */
export const expoEnv = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Run with Node itself, it needs no shell, and a signal reaches it. */
export const expoCli = fileURLToPath(new URL("../node_modules/expo/bin/cli", import.meta.url));
