import { productFeatures } from "../features";
import { createLog } from "../infrastructure/log";
import { smtpMailer } from "../infrastructure/mail";
import { connectDatabase } from "./database";
import { readEnvironment, serveVariables } from "./environment";
import { launch, runUntilSignal } from "./launch";

export async function serve(): Promise<void> {
  const env = readEnvironment(serveVariables);
  const log = createLog(env.LOG_LEVEL ?? "info");
  const db = await connectDatabase(env.DATABASE_URL, log);
  const starting = launch(env, {
    db,
    mailer: smtpMailer(env.SMTP_URL, env.MAIL_FROM, log),
    log,
    secretKey: env.SECRET_KEY,
    features: productFeatures,
    publicUrl: env.PUBLIC_URL,
    contactEmail: env.CONTACT_EMAIL,
    demo: false,
  });
  // A signal may come in the moment that the server begins to listen, so it is heard from now on.
  await Promise.all([starting, runUntilSignal(async () => (await starting).stop())]);
  log.info("stopped");
  // A connection to a silent mail server or database may not close by itself.
  setTimeout(() => process.exit(0), 500).unref();
}
