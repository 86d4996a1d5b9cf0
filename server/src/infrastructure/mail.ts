import { createTransport } from "nodemailer";
import type { Log } from "./log";
import { isLoopback } from "./networks";
import { Refusal, refuseField } from "./refusal";

export type Mail = { to: string; subject: string; text: string; headers?: Record<string, string> };

export type Mailer = {
  /** Rejects with a refusal unless the mail server has taken the mail by the deadline. It is not sent later. */
  send: (mail: Mail, deadlineMs?: number) => Promise<void>;
  /** Signs in to the mail server and sends nothing, so that a fault is known before a member meets it. */
  check: () => Promise<void>;
  /** What went wrong with the last mail or check, and the remedy. */
  problem: () => string | undefined;
  close: () => void;
};

// Inside the app's own 15 s, so that the member hears why. It covers the wait for a free connection too.
const DEADLINE_MS = 12_000;
const MAX_CONNECTIONS = 10;

type SmtpError = { code?: string; responseCode?: number; command?: string };

function describeFailure({ code, command }: SmtpError): string {
  if (code === "EAUTH" || code === "ENOAUTH") return "The mail server refuses the user or password in SMTP_URL.";
  if (code === "ETLS")
    return "The mail server in SMTP_URL offers no working TLS, which is required except on loopback.";
  if (command === "MAIL FROM") return "The mail server refuses the sender in MAIL_FROM.";
  if (code === "EENVELOPE" || code === "EMESSAGE")
    return "The mail server refuses our mail. Check its account and quota.";
  return "The mail server does not answer in time, or its certificate is not valid. Check SMTP_URL, and that it runs.";
}

// Other refusals of a recipient, such as "relaying denied" (5.7.1), are faults of the installation.
function isUnknownRecipient({ command, responseCode, response = "" }: SmtpError & { response?: string }): boolean {
  return command === "RCPT TO" && [501, 550, 553].includes(responseCode ?? 0) && !/5\.7\.|relay/i.test(response);
}

export function smtpMailer(url: string, from: string, log: Log): Mailer {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(new URL(url).hostname),
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    maxRequeues: 1,
    connectionTimeout: 30_000,
    socketTimeout: 30_000,
  });
  let problem: string | undefined;

  // The error's text may quote the recipient, so only its codes are logged.
  function noteFailure(error: SmtpError, message: string): void {
    problem = describeFailure(error);
    log.error({ code: error.code, responseCode: error.responseCode, problem }, message);
  }

  return {
    async send({ to, ...content }, deadlineMs = DEADLINE_MS) {
      try {
        const signal = AbortSignal.timeout(deadlineMs);
        await transport.sendMail({ ...content, from, to: { name: "", address: to }, signal });
        problem = undefined;
      } catch (error) {
        if (isUnknownRecipient(error as SmtpError)) {
          throw refuseField("email", "Mail to this address is refused. Check its spelling.");
        }
        noteFailure(error as SmtpError, "the mail server did not take a mail");
        throw new Refusal(
          "unavailable",
          "We cannot send e-mail just now. The fault is ours. Try again in a few minutes.",
        );
      }
    },
    check: () =>
      transport.verify().then(
        () => (problem = undefined),
        (error: SmtpError) => noteFailure(error, "nobody can sign in, as mail is not going out"),
      ),
    problem: () => problem,
    close: () => transport.close({ force: true }),
  };
}

/** For `demo`, where the terminal stands in for the inbox. */
export const terminalMailer: Mailer = {
  send: ({ to, subject }) => Promise.resolve(console.log(`Mail to ${to}: ${subject}`)),
  check: () => Promise.resolve(),
  problem: () => undefined,
  close: () => undefined,
};
