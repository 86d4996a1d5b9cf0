import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { onTestFinished } from "vitest";
import { packagePath } from "../src/infrastructure/paths";
import { scratchFolder } from "./operator";

/** Caddy on loopback with the shipped file, and a certificate from an authority of its own. */
export async function startCaddy(port: number, serverPort: string, edit = (file: string) => file) {
  const folder = await scratchFolder();
  const shipped = await readFile(packagePath("deploy/Caddyfile"), "utf8");
  const site = shipped.replace("meet.example.org", `localhost:${port}`).replace(":3000", `:${serverPort}`);
  const options = [
    "admin off",
    "local_certs",
    "skip_install_trust",
    "auto_https disable_redirects",
    "default_bind 127.0.0.1",
  ];
  await writeFile(join(folder, "Caddyfile"), `{\n${options.join("\n")}\n}\n${edit(site)}`);
  const env = { PATH: process.env.PATH, HOME: folder, XDG_DATA_HOME: folder };
  const caddy = spawn("caddy", ["run"], { cwd: folder, env, stdio: ["ignore", "ignore", "pipe"] });
  const exited = once(caddy, "exit");
  const stop = async () => void (caddy.kill("SIGKILL"), await exited);
  onTestFinished(stop);
  const log: string[] = [];
  await new Promise<void>((resolve, reject) => {
    createInterface({ input: caddy.stderr }).on("line", (line) => {
      log.push(line);
      if (line.includes("certificate obtained successfully")) resolve();
    });
    void exited.then(() => reject(new Error(log.join("\n"))));
  });
  return { authorityFile: join(folder, "caddy/pki/authorities/local/root.crt"), stop };
}
