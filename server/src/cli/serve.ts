import { productFeatures } from "../features";
import { createLog } from "../infrastructure/log";
import { smtpMailer } from "../infrastructure/mail";
import { connectDatabase } from "./database";
import { readEnvironment, serveVariables } from "./environment";
import { launch, runUntilSignal } from "./launch";

export async function serve(): Promise<void> {
  const env = readEnvironment(serveVariables);
  const log = createLog(env.LOG_LEVEL ?? "info");
  const server = await launch(env, {
    db: await connectDatabase(env.DATABASE_URL, log),
    sendMail: smtpMailer(env.SMTP_URL, env.MAIL_FROM, log),
    log,
    secretKey: env.SECRET_KEY,
    features: productFeatures,
    publicUrl: env.PUBLIC_URL,
    contactEmail: env.CONTACT_EMAIL,
    demo: false,
  });
  await runUntilSignal(server.stop);
  log.info("stopped");
}
