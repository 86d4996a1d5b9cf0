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
    sendMail: smtpMailer(env.SMTP_URL, env.MAIL_FROM, log),
    log,
    secretKey: env.SECRET_KEY,
    features: productFeatures,
    publicUrl: env.PUBLIC_URL,
    contactEmail: env.CONTACT_EMAIL,
    demo: false,
  });
  // Requests arrive before the schedule has started, so signals are heard from now on.
  await Promise.all([starting, runUntilSignal(async () => (await starting).stop())]);
  log.info("stopped");
}
