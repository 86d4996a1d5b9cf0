import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** `demo` as a process, read through its terminal as a newcomer would. `command` is the program without the verb. */
export async function startDemoProcess([program, ...args]: string[], env: Record<string, string>) {
  const child = spawn(program!, [...args, "demo"], { env: { ...process.env, PORT: "0", ...env } });
  const exited = once(child, "exit");
  const printed: string[] = [];
  const lines = createInterface({ input: child.stdout }).on("line", (line) => printed.push(line));
  child.stderr.on("data", (text) => printed.push(String(text)));

  async function read(pattern: RegExp) {
    for (;;) {
      const found = printed.flatMap((line) => pattern.exec(line)?.[1] ?? []).at(-1);
      if (found) return found;
      if (child.exitCode !== null) throw new Error(`The demo exited:\n${printed.join("\n")}`);
      await Promise.race([once(lines, "line"), exited]);
    }
  }

  return {
    url: await read(/Open (http:\S+)\/app\//),
    printed,
    codeFor: (email: string) => read(new RegExp(`Mail to ${email}: (\\d{6})`)),
    /** Resolves to the exit code. */
    async stop() {
      child.kill("SIGINT");
      return (await exited)[0] as number | null;
    },
  };
}
