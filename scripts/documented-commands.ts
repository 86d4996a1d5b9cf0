// Runs the commands of docs/operating.md on an empty folder that stands for a machine's root.
import { execFileSync } from "node:child_process";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import { delimiter, join } from "node:path";
import { parseEnv } from "node:util";
import { root } from "./run.mjs";

// A test may not add users or services to the machine. All else is the real program.
const STAND_INS = {
  useradd: "",
  systemctl: "",
  runuser: 'user=$2; shift 3; PGUSER=$user exec "$@"',
};

async function blocksUnder(heading: string): Promise<string[]> {
  const manual = await readFile(join(root, "docs/operating.md"), "utf8");
  const section = manual.split("\n## ").find((text) => text.startsWith(heading)) ?? "";
  return [...section.matchAll(/```sh\n(.*?)```/gs)].map(([, commands]) => commands ?? "");
}

export async function emptyMachine(folder: string, cluster: { url: string; programs: string }) {
  const rooted = (text: string) =>
    text
      .replace(/(?<=[\s'=])\/(?=opt\/|etc\/|var\/|usr\/local\/)/g, `${folder}/`)
      .replace(/(-o|chown -R) meetup/g, `$1 ${userInfo().username}`);
  const standIns = join(folder, "stand-ins");
  await mkdir(standIns, { recursive: true });
  for (const [name, body] of Object.entries(STAND_INS))
    await writeFile(join(standIns, name), `#!/bin/sh\n${body}\n`, { mode: 0o755 });
  const { hostname, port } = new URL(cluster.url);
  const env = {
    ...process.env,
    PATH: [standIns, join(folder, "usr/local/bin"), cluster.programs, process.env.PATH].join(delimiter),
    ...{ PGHOST: hostname, PGPORT: port, npm_config_prefer_offline: "true", npm_config_audit: "false" },
  };
  const shell = (commands: string, cwd = folder) =>
    execFileSync("bash", ["-euc", rooted(commands)], { cwd, env, encoding: "utf8" });
  const settingsFile = join(folder, "etc/meetup.env");
  const [install = "", start = ""] = await blocksUnder("Install");
  const [backUp = "", restore = ""] = await blocksUnder("Backup and restore");

  return {
    shell,
    commands: { start, backUp, restore },
    /** `source` replaces the tarball's name. `settings` are those that the operator would edit. */
    async install(source: string, settings: Record<string, string>) {
      shell(install.replace("./event-meetup-dating-*.tgz", source));
      const units = (await readdir(join(folder, "etc/systemd/system"))).map((unit) => `etc/systemd/system/${unit}`);
      for (const file of ["usr/local/bin/meetup", "etc/meetup.env", ...units])
        await writeFile(join(folder, file), rooted(await readFile(join(folder, file), "utf8")));
      const edited = { ...settings, DATABASE_URL: `postgres://meetup@${hostname}:${port}/meetup` };
      const lines = Object.entries(edited).map(([name, value]) => `${name}='${value}'\n`);
      await writeFile(settingsFile, lines.join(""), { flag: "a" });
    },
    /** The command that a systemd unit runs, and its environment. */
    async unit(name: string) {
      const unit = parseEnv(await readFile(join(folder, "etc/systemd/system", name), "utf8")) as Record<string, string>;
      const [program = "", ...args] = String(unit.ExecStart).split(" ");
      const settings = parseEnv(await readFile(String(unit.EnvironmentFile), "utf8")) as Record<string, string>;
      return { program, args, env: { ...settings, PATH: env.PATH } };
    },
  };
}
