import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

/** A real SMTP server on loopback. A mail is in `mails` by the time its sender hears that it was taken. */
export async function startMailbox(port = 0, behaviour: SMTPServerOptions = {}) {
  const mails: (ParsedMail & { recipient: string })[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.push({ ...mail, recipient: envelope.rcptTo[0]!.address });
        done();
      }, done);
    },
    ...behaviour,
  });
  smtp.on("error", () => undefined);
  await new Promise<void>((resolve) => smtp.listen(port, "127.0.0.1", resolve));
  const address = smtp.server.address() as AddressInfo;
  const to = (email: string) => mails.filter(({ recipient }) => recipient === email.trim().toLowerCase());
  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    mails,
    to,
    codeFor: (email: string) =>
      to(email)
        .flatMap(({ subject }) => /^\d{6}/.exec(subject ?? "") ?? [])
        .at(-1)!,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
