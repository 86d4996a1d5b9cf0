import { startCluster } from "./cluster";

export default async function setup() {
  const cluster = await startCluster();
  process.env.TEST_CLUSTER_URL = cluster.url;
  return cluster.stop;
}
