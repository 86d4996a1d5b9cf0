import { routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { apiClient, testServer, type TestServer } from "../../../testing";
import { sql } from "../../infrastructure/database";
import { DAY, HOUR, MINUTE } from "../../infrastructure/time";

const email = "ada@example.org";

async function askForCode(server: TestServer, address = email) {
  await server.stranger.call(routes.requestCode, { body: { email: address } });
  return server.mailbox.codeFor(address);
}

async function signIn(server: TestServer, address = email) {
  const code = await askForCode(server, address);
  return server.stranger.call(routes.verifyCode, { body: { email: address, code } });
}

const otherThan = (code: string) => (code === "000000" ? "111111" : "000000");

test("an address signs in to one account however it is typed, and a code may be typed with spaces", async () => {
  const server = await testServer();
  const first = await signIn(server, "  Ada@Example.ORG ");
  const code = await askForCode(server);
  const second = await server.stranger.call(routes.verifyCode, {
    body: { email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` },
  });

  const account = await apiClient(server.url, first.sessionToken).call(routes.readAccount);
  expect(account).toMatchObject({ email, birthDate: null, profile: null, location: null });
  expect(await apiClient(server.url, second.sessionToken).call(routes.readAccount)).toEqual(account);
});

test("asking for a code answers alike with and without an account, and no secret is stored or logged as it is", async () => {
  const server = await testServer();
  const tokens = await signIn(server);
  const known = await server.stranger.call(routes.requestCode, { body: { email } });
  expect(await server.stranger.call(routes.requestCode, { body: { email: "new@example.org" } })).toEqual(known);

  const stored = JSON.stringify([
    await server.db.many(sql`SELECT * FROM sessions`),
    await server.db.many(sql`SELECT * FROM sign_in_codes`),
  ]);
  for (const secret of [tokens.sessionToken, tokens.refreshToken, `"${server.mailbox.codeFor(email)}"`, email]) {
    expect(stored + server.logLines.join()).not.toContain(secret);
  }
});

test("a code works once, for ten minutes, and dies after five wrong tries", async () => {
  const server = await testServer();
  const verify = (code: string) => server.stranger.send(routes.verifyCode, { body: { email, code } });

  const used = await askForCode(server);
  const statuses = (await Promise.all([verify(used), verify(used), verify(used)])).map(({ status }) => status);
  expect(statuses.sort()).toEqual([200, 401, 401]);

  const guessed = await askForCode(server);
  expect(await server.stranger.refused(routes.verifyCode, { body: { email, code: otherThan(guessed) } })).toMatchObject(
    {
      status: 401,
      fields: { code: "That code is not right. Check the latest e-mail." },
    },
  );
  for (let tries = 1; tries < 5; tries++) await verify(otherThan(guessed));
  expect((await verify(guessed)).status).toBe(401);

  const lastTry = await askForCode(server);
  for (let tries = 0; tries < 4; tries++) await verify(otherThan(lastTry));
  expect((await verify(lastTry)).status).toBe(200);

  const old = await askForCode(server);
  await server.passTime(10 * MINUTE);
  expect((await verify(old)).status).toBe(401);
});

test("one address is limited tightly, +tags included, while 200 people on one network all get a code", async () => {
  const server = await testServer();
  for (let tag = 0; tag < 5; tag++) await askForCode(server, `ada+${tag}@example.org`);
  expect(await server.stranger.refused(routes.requestCode, { body: { email } })).toMatchObject({
    status: 429,
    code: "rate_limited",
  });
  await server.passTime(10 * MINUTE);
  expect(await askForCode(server)).toMatch(/^\d{6}$/);

  for (let batch = 0; batch < 4; batch++) {
    await Promise.all(
      Array.from({ length: 50 }, (_, guest) => askForCode(server, `guest${batch}-${guest}@example.org`)),
    );
  }
  expect(server.mailbox.mails).toHaveLength(206);
});

test("refresh tokens rotate, and a refresh whose reply was lost can be repeated", async () => {
  const server = await testServer();
  const refresh = (refreshToken: string) => server.stranger.call(routes.refreshSession, { body: { refreshToken } });
  const first = await signIn(server);
  await server.passTime(2 * HOUR, { expireSessions: true });
  expect(await apiClient(server.url, first.sessionToken).refused(routes.readAccount)).toMatchObject({
    code: "unauthenticated",
  });

  const lost = await refresh(first.refreshToken);
  await server.passTime(3 * DAY, { expireSessions: true });
  const second = await refresh(first.refreshToken);
  expect(second).toEqual(lost);
  expect(await apiClient(server.url, second.sessionToken).call(routes.readAccount)).toMatchObject({ email });

  const third = await refresh(second.refreshToken);
  await expect(refresh(first.refreshToken)).rejects.toThrow("401");
  await server.passTime(90 * DAY, { expireSessions: true });
  await expect(refresh(third.refreshToken)).rejects.toThrow("401");
});

test("signing out ends that device's tokens and no other's", async () => {
  const server = await testServer();
  const [phone, laptop] = [await signIn(server), await signIn(server)];
  await server.stranger.call(routes.signOut, { body: { refreshToken: phone.refreshToken } });

  expect((await apiClient(server.url, phone.sessionToken).refused(routes.readAccount)).status).toBe(401);
  expect((await server.stranger.refused(routes.refreshSession, { body: phone })).status).toBe(401);
  expect(await apiClient(server.url, laptop.sessionToken).call(routes.readAccount)).toMatchObject({ email });
});

test("a suspended member's old tokens and new codes all get 403 suspended", async () => {
  const server = await testServer();
  const ada = await server.addMember({ email });
  await server.db.run(sql`UPDATE users SET status = 'suspended'`);
  const code = await askForCode(server);

  const suspended = { status: 403, code: "suspended" };
  expect(await ada.refused(routes.readAccount)).toMatchObject(suspended);
  expect(await ada.refused(routes.refreshSession, { body: { refreshToken: ada.refreshToken } })).toMatchObject(
    suspended,
  );
  expect(await ada.refused(routes.verifyCode, { body: { email, code } })).toMatchObject(suspended);
});
