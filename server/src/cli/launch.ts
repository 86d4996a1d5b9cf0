import { mkdir, readdir } from "node:fs/promises";
import type * as z from "zod";
import { LEGAL_FILES } from "../features/pages";
import { WrongSecretKey } from "../features/system";
import { isOutage } from "../infrastructure/database";
import type { Settings } from "../infrastructure/services";
import { startServer, type RunningServer, type ServerParts } from "../server";
import type { commonVariables } from "./environment";
import { CommandFailure } from "./failure";
import { readSources } from "./importing";

type Launch = Pick<ServerParts, "db" | "mailer" | "log" | "secretKey" | "features" | "beforeListening"> &
  Pick<Settings, "publicUrl" | "contactEmail" | "demo">;

/** Starts a server on the operator's settings. */
export async function launch(
  env: z.output<typeof commonVariables>,
  { publicUrl, contactEmail, demo, ...parts }: Launch,
): Promise<RunningServer> {
  const { REVIEW_EMAIL: email, REVIEW_CODE: code } = env;
  if (!email !== !code) throw new CommandFailure("Set both REVIEW_EMAIL and REVIEW_CODE, or neither.");
  const { APP_ID: id, APPLE_TEAM_ID: appleTeamId, ANDROID_CERT_SHA256: androidFingerprints } = env;
  if (!id && (appleTeamId ?? androidFingerprints))
    throw new CommandFailure(
      "APPLE_TEAM_ID and ANDROID_CERT_SHA256 need APP_ID, the id that the apps were built with.",
    );
  const settings: Settings = {
    storeApps: id ? { id, appleTeamId, androidFingerprints } : undefined,
    storeReview: email && code ? { email, code } : undefined,
    serviceName: env.SERVICE_NAME,
    legalDir: env.LEGAL_DIR,
    dataDir: env.DATA_DIR,
    trustedProxies: env.TRUSTED_PROXIES,
    sourcesFile: env.SOURCES_FILE,
    ticketmasterApiKey: env.TICKETMASTER_API_KEY,
    publicUrl,
    contactEmail,
    demo,
  };
  if (env.SOURCES_FILE) await readSources(env.SOURCES_FILE);
  if (env.LEGAL_DIR) await requireLegalTexts(env.LEGAL_DIR);
  await prepareDataDir(env.DATA_DIR);
  // pg-boss does not await its note that a job has ended, so an outage at that moment would end the process.
  process.on("unhandledRejection", (err) => {
    if (parts.db.pool.ending) return;
    if (!isOutage(err)) throw err;
    parts.log.warn({ err }, "could not record the end of a job");
  });
  try {
    return await startServer({
      ...parts,
      settings,
      clock: () => new Date(),
      host: env.HOST,
      port: env.PORT,
      scheduled: true,
    });
  } catch (error) {
    if (error instanceof WrongSecretKey) throw new CommandFailure(error.message);
    const { syscall, code, message } = error as NodeJS.ErrnoException;
    // The migration runner passes on only the text of PostgreSQL's error.
    if (/permission denied for (schema|database)/.test(message)) {
      throw new CommandFailure(
        "The user in DATABASE_URL may not create tables. Give it the database: ALTER DATABASE name OWNER TO user.",
      );
    }
    if (syscall !== "listen" && syscall !== "getaddrinfo") throw error;
    throw new CommandFailure(
      `Could not listen on ${env.HOST}:${env.PORT} (${code}). Stop what uses it, or set PORT or HOST.`,
    );
  }
}

/** Otherwise a wrong folder or file name would show members our texts in place of the operator's. */
async function requireLegalTexts(folder: string): Promise<void> {
  const files = await readdir(folder).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandFailure(`LEGAL_DIR cannot be read (${code}). Set it to the folder of your legal texts.`);
  });
  const stray = files.find((name) => !/^\.|~$/.test(name) && !LEGAL_FILES.includes(name.toLowerCase()));
  if (stray) throw new CommandFailure(`No page shows ${stray} in LEGAL_DIR. The names are ${LEGAL_FILES.join(", ")}.`);
}

export async function prepareDataDir(dataDir: string): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandFailure(`Could not create ${dataDir} (${code}). Set DATA_DIR to a folder that you can write to.`);
  });
}

const SHUTDOWN_MS = 20_000;

/** Resolves once a signal has arrived and `stop` is done. */
export async function runUntilSignal(stop: () => Promise<void>): Promise<void> {
  await new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  setTimeout(() => process.exit(1), SHUTDOWN_MS).unref();
  await stop();
}
