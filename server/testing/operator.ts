import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { apiClient } from "./client";
import { startMailbox } from "./mailbox";
import { cliArguments, startServerProcess } from "./serverProcess";

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), "meetup-operator-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An SMTP server that lives as long as the calling test. */
export async function workingMailbox(...options: Parameters<typeof startMailbox>) {
  const mailbox = await startMailbox(...options);
  onTestFinished(mailbox.stop);
  return mailbox;
}

/** A `serve` process that lives as long as the calling test. */
export async function servedProcess(env: Record<string, string>) {
  const server = await startServerProcess({ DATA_DIR: await scratchFolder(), ...env });
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  return { ...server, stranger: apiClient(server.url) };
}

/** Runs a command to its end, with no settings but those given. */
export function runCommand(args: string[], env: Record<string, string>) {
  return new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [...cliArguments(), ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    ),
  );
}
