import { expect, onTestFinished, test } from "vitest";
import { quietLog } from "../../testing/cluster";
import { workingMailbox } from "../../testing/operator";
import { smtpMailer } from "./mail";

const mail = { to: "ada@example.org", subject: "Hello", text: "Hello" };

function mailerAt(url: string) {
  const mailer = smtpMailer(url, "hello@example.org", quietLog);
  onTestFinished(mailer.close);
  return mailer;
}

test("a mail server without TLS gets neither password nor mail, unless it is on loopback", async () => {
  const passwords: unknown[] = [];
  const { port, mails } = await workingMailbox(0, {
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    onAuth: ({ password }, _, done) => done(null, { user: passwords.push(password) }),
  });

  // 0.0.0.0 leads to the same server, but is no loopback address.
  for (const options of ["", "?requireTLS=false&ignoreTLS=true"]) {
    const mailer = mailerAt(`smtp://meetup:sesame@0.0.0.0:${port}${options}`);
    await expect(mailer.send(mail)).rejects.toMatchObject({ code: "unavailable" });
    expect(mailer.problem()).toContain("TLS");
  }
  expect([passwords, mails]).toEqual([[], []]);

  await mailerAt(`smtp://meetup:sesame@127.0.0.1:${port}`).send(mail);
  expect(passwords).toEqual(["sesame"]);
});

test("a stalling mail server gets ten connections at most, and a mail that missed its deadline is not sent later", async () => {
  const stalled: (() => void)[] = [];
  let stalling = true;
  const { url, mails } = await workingMailbox(0, {
    onRcptTo: (_address, _session, done) => (stalling ? void stalled.push(done) : done()),
  });
  const mailer = mailerAt(url);

  const patient = Array.from({ length: 12 }, () => mailer.send(mail, 50_000));
  await expect.poll(() => stalled.length, { timeout: 30_000 }).toBe(10);
  await expect(mailer.send({ ...mail, subject: "Late" }, 200)).rejects.toMatchObject({ code: "unavailable" });
  expect(stalled).toHaveLength(10);
  await expect(mailerAt(url).send({ ...mail, subject: "Late" }, 500)).rejects.toMatchObject({ code: "unavailable" });

  stalling = false;
  stalled.forEach((proceed) => proceed());
  await Promise.all(patient);
  expect(mails.map(({ subject }) => subject)).toEqual(Array(12).fill("Hello"));
});

test("an unknown recipient is the member's to mend, and refused relaying the operator's", async () => {
  const { url } = await workingMailbox(0, {
    onRcptTo: ({ address }, _, done) =>
      done(new Error(address === mail.to ? "5.1.1 No such user" : "5.7.1 Relaying denied")),
  });
  const mailer = mailerAt(url);

  await expect(mailer.send(mail)).rejects.toMatchObject({
    code: "invalid_input",
    fields: { email: expect.any(String) },
  });
  expect(mailer.problem()).toBeUndefined();
  await expect(mailer.send({ ...mail, to: "ben@example.org" })).rejects.toMatchObject({ code: "unavailable" });
  expect(mailer.problem()).toBeDefined();
});
