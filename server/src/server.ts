import { setMaxListeners } from "node:events";
import type { AddressInfo } from "node:net";
import { buildApp } from "./app";
import { keepWatch, requireSameSecretKey } from "./features/system";
import { createAdmission } from "./infrastructure/admission";
import { createThrottle } from "./infrastructure/allowances";
import { openDatabase, type Database } from "./infrastructure/database";
import { JOB_DEADLINES, REQUEST_DEADLINES, type Deadlines } from "./infrastructure/deadlines";
import type { Feature } from "./infrastructure/feature";
import { createHub } from "./infrastructure/hub";
import { migrate } from "./infrastructure/migrations";
import { startSchedule } from "./infrastructure/schedule";
import { keyedHasher } from "./infrastructure/secrets";
import type { Services } from "./infrastructure/services";

export type ServerParts = Pick<Services, "db" | "clock" | "mailer" | "log" | "settings"> & {
  secretKey: string;
  features: Feature[];
  host: string;
  port: number;
  /** Off in most tests, which run jobs themselves. */
  scheduled: boolean;
  requestDeadlines?: Deadlines;
  beforeListening?: (services: Services) => Promise<void>;
};

export type RunningServer = { services: Services; requestDb: Database; port: number; stop: () => Promise<void> };

const REQUEST_CONNECTIONS = 10;
const JOB_CONNECTIONS = 4;

/**
 * Migrates, listens and runs the schedule. Requests and jobs each get a pool of their own beside `db`, so that neither
 * can starve the other. `stop` lets requests finish, then closes all three.
 */
export async function startServer({
  secretKey,
  features,
  host,
  port,
  scheduled,
  requestDeadlines = REQUEST_DEADLINES,
  beforeListening,
  ...parts
}: ServerParts): Promise<RunningServer> {
  const { db, log, mailer } = parts;
  await migrate(db);
  const keyedHash = keyedHasher(secretKey);
  await requireSameSecretKey(db, keyedHash);
  const poolWith = (poolSize: number, deadlines: Deadlines): Database =>
    db.embedded ? db : openDatabase(db.url, log, { poolSize, deadlines });
  const requestDb = poolWith(REQUEST_CONNECTIONS, requestDeadlines);
  const jobDb = poolWith(JOB_CONNECTIONS, JOB_DEADLINES);
  const stopper = new AbortController();
  setMaxListeners(0, stopper.signal);
  const services: Services = {
    ...parts,
    admission: createAdmission(requestDb.pool),
    // A job's statement may take minutes, so its own deadline would be slow to tell that it has gone silent too.
    hub: createHub(db, log, jobDb.interrupt),
    keyedHash,
    mailKinds: features.flatMap((feature) => feature.mails ?? []),
    throttle: createThrottle(),
    stopping: stopper.signal,
  };
  const forRequests = { ...services, db: requestDb };

  await services.hub.listen();
  const app = await buildApp(forRequests, features);
  await beforeListening?.(services);
  // Room for the connections of a crowd that arrives at once. The system drops those beyond it without a word.
  await app.listen({ host, port, backlog: 4096 });
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const schedule = scheduled ? await startSchedule({ ...services, db: jobDb }, jobs) : undefined;
  if (scheduled) keepWatch(forRequests);
  return {
    services,
    requestDb,
    port: (app.server.address() as AddressInfo).port,
    async stop() {
      stopper.abort();
      await Promise.all([app.close(), schedule?.stop()]);
      mailer.close();
      if (!db.embedded) jobDb.interrupt();
      await services.hub.close();
      await Promise.all([...new Set([db, requestDb, jobDb])].map(({ close }) => close()));
    },
  };
}
