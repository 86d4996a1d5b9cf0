import type { AddressInfo } from "node:net";
import { buildApp } from "./app";
import { createThrottle } from "./infrastructure/allowances";
import type { Feature } from "./infrastructure/feature";
import { createHub } from "./infrastructure/hub";
import { migrate } from "./infrastructure/migrations";
import { startSchedule } from "./infrastructure/schedule";
import { keyedHasher } from "./infrastructure/secrets";
import type { Services } from "./infrastructure/services";

export type ServerParts = Pick<Services, "db" | "clock" | "sendMail" | "log" | "settings"> & {
  secretKey: string;
  features: Feature[];
  host: string;
  port: number;
  /** Off in most tests, which run jobs themselves. */
  scheduled: boolean;
  beforeListening?: (services: Services) => Promise<void>;
};

export type RunningServer = { services: Services; port: number; stop: () => Promise<void> };

/** Migrates, listens and runs the schedule. `stop` lets requests finish, then closes the database. */
export async function startServer({
  secretKey,
  features,
  host,
  port,
  scheduled,
  beforeListening,
  ...parts
}: ServerParts): Promise<RunningServer> {
  await migrate(parts.db);
  const services: Services = {
    ...parts,
    hub: createHub(parts.db, parts.log),
    keyedHash: keyedHasher(secretKey),
    mailKinds: features.flatMap((feature) => feature.mails ?? []),
    throttle: createThrottle(),
  };
  await services.hub.listen();
  const app = await buildApp(services, features);
  await beforeListening?.(services);
  await app.listen({ host, port });
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const schedule = scheduled ? await startSchedule(services, jobs) : undefined;
  return {
    services,
    port: (app.server.address() as AddressInfo).port,
    async stop() {
      // A proxy keeps its connection open after the last reply, which would hold up the close.
      const closing = setInterval(() => app.server.closeIdleConnections(), 100);
      await Promise.all([app.close(), schedule?.stop()]).finally(() => clearInterval(closing));
      await services.hub.close();
      await services.db.close();
    },
  };
}
