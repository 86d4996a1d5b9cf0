import { rm } from "node:fs/promises";
import { bundleServer } from "../../scripts/bundle-server.mjs";
import { packagePath } from "../src/infrastructure/paths";
import { startCluster } from "./cluster";

export default async function setup() {
  // Child processes run a fresh bundle, which starts six times sooner than the source does through tsx.
  const folder = packagePath(`.cache/server-${process.pid}`);
  process.env.TEST_ENTRIES = `${folder}/entries`;
  await bundleServer(process.env.TEST_ENTRIES, ["server/src/infrastructure/paths.ts"]);

  const cluster = await startCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return async () => void (await Promise.all([cluster.stop(), rm(folder, { recursive: true })]));
}
