import { createTransport } from "nodemailer";
import type { Log } from "./log";
import { Refusal } from "./refusal";

export type Mail = { to: string; subject: string; text: string; headers?: Record<string, string> };

/** Rejects with an `unavailable` refusal when the mail server does not take the mail. */
export type SendMail = (mail: Mail) => Promise<void>;

// Well inside the app's own 15 s, so that the member hears why.
const SMTP_TIMEOUT_MS = 5000;

export function smtpMailer(url: string, from: string, log: Log): SendMail {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  });
  return async ({ to, ...content }) => {
    try {
      await transport.sendMail({ ...content, from, to: { name: "", address: to } });
    } catch (error) {
      // The error's text may quote the recipient.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      log.error({ code, responseCode }, "the mail server did not take a mail");
      throw new Refusal("unavailable", "We could not send the e-mail. Check the address, or try again in a moment.");
    }
  };
}

/** For `demo`, where the terminal stands in for the inbox. */
export const printMail: SendMail = ({ to, subject }) => {
  console.log(`Mail to ${to}: ${subject}`);
  return Promise.resolve();
};
