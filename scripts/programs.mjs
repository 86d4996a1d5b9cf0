import { existsSync, readdirSync, realpathSync } from "node:fs";
import { delimiter, dirname, join } from "node:path";

/** @param {string} name @returns {string | undefined} */
export function onPath(name) {
  return (process.env.PATH ?? "")
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);
}

/** The folder of PostgreSQL's server programs. Debian keeps them off the PATH. @returns {string | undefined} */
export function findPostgres() {
  const debian = "/usr/lib/postgresql";
  const versions = existsSync(debian) ? readdirSync(debian).sort((a, b) => Number(b) - Number(a)) : [];
  const initdb = [...versions.map((version) => join(debian, version, "bin/initdb")), onPath("initdb")].find(
    (path) => path && existsSync(path),
  );
  return initdb && dirname(realpathSync(initdb));
}

/** @returns {string | undefined} */
export function findChromium() {
  const mac = ["Chromium", "Google Chrome"].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);
  const candidates = [
    process.env.CHROMIUM_PATH,
    ...["chromium", "chromium-browser", "google-chrome"].map(onPath),
    ...mac,
  ];
  return candidates.find((path) => path && existsSync(path));
}
