import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { countMissingPhotos } from "../features/profile";
import { requireSameSecretKey } from "../features/system";
import type { Database } from "../infrastructure/database";
import { createLog } from "../infrastructure/log";
import { smtpMailer, type Mailer } from "../infrastructure/mail";
import { migrate } from "../infrastructure/migrations";
import { keyedHasher } from "../infrastructure/secrets";
import { checkCaller, checkHealth, checkSocket } from "./checkPublicUrl";
import { connectDatabase } from "./database";
import { readEnvironment, serveVariables } from "./environment";
import { CommandFailure } from "./failure";

async function checkMail(mailer: Mailer, to: string, serviceName: string): Promise<string> {
  const text = "Sign-in codes are sent the same way. If this lies among spam, set up SPF and DKIM for the sender.";
  await mailer
    .send({ to, subject: `A test mail from ${serviceName}`, text })
    .catch((error: Error) => Promise.reject(new CommandFailure(mailer.problem() ?? error.message)))
    .finally(mailer.close);
  return `A test mail went to ${to}. See that it arrives.`;
}

async function checkPhotos(db: Database | undefined, dataDir: string): Promise<string> {
  try {
    const folder = await mkdtemp(join(dataDir, ".check-"));
    await writeFile(join(folder, "file"), "check", { flush: true }).finally(() => rm(folder, { recursive: true }));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandFailure(`${dataDir} cannot be written (${code}). Create it for this user, or set DATA_DIR.`);
  }
  const { missing, looked } = db ? await countMissingPhotos(db, dataDir) : { missing: 0, looked: 0 };
  if (missing === 0) return `${dataDir} can be written, and has all ${looked} photos that were looked for.`;
  throw new CommandFailure(
    `${missing} of ${looked} photos are not in ${join(dataDir, "photos")}. Check DATA_DIR, or restore them there.`,
  );
}

/** Tries each part of an installation, and goes on after a failure so that one run names them all. */
export async function checkInstallation(): Promise<void> {
  const env = readEnvironment(serveVariables);
  const log = createLog("silent");
  const keyedHash = keyedHasher(env.SECRET_KEY);
  let failures = 0;
  async function check(part: string, run: () => Promise<string>): Promise<void> {
    const [verdict, detail] = await run().then(
      (found) => ["ok", found],
      (error: Error) => ["FAILED", error.message],
    );
    if (verdict !== "ok") failures++;
    console.log(`${verdict?.padEnd(7)}${part.padEnd(10)}${detail}`);
  }

  let db: Database | undefined;
  await check("database", async () => {
    const connected = await connectDatabase(env.DATABASE_URL, log);
    await migrate(connected).catch((error: unknown) => connected.close().then(() => Promise.reject(error)));
    db = connected;
    return "It answers, and its tables are up to date.";
  });
  await check("key", async () => {
    if (!db) throw new CommandFailure("It cannot be checked without the database.");
    await requireSameSecretKey(db, keyedHash);
    return "SECRET_KEY is the database's own.";
  });
  await check("mail", () =>
    checkMail(smtpMailer(env.SMTP_URL, env.MAIL_FROM, log), env.CONTACT_EMAIL, env.SERVICE_NAME),
  );
  await check("photos", () => checkPhotos(db, env.DATA_DIR));
  await db?.close();
  await check("server", () => checkHealth(env.PUBLIC_URL));
  await check("socket", () => checkSocket(env.PUBLIC_URL));
  await check("caller", () => checkCaller(env.PUBLIC_URL, env.PORT, keyedHash));
  if (failures > 0) throw new CommandFailure(`${failures} of these checks failed.`);
}
