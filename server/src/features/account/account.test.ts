import { ageOn, routes } from "@meetup/contract";
import { expect, test } from "vitest";
import { photoForm, plainPicture, testServer } from "../../../testing";
import { mark } from "../../../testing/matching";
import { sql } from "../../infrastructure/database";
import { HOUR } from "../../infrastructure/time";

const born = (birthDate: string) => ({ body: { birthDate, acceptTerms: true as const } });

test.each([
  ["2008-02-29", "2026-02-28", 17],
  ["2008-02-29", "2026-03-01", 18],
  ["2008-02-29", "2028-02-29", 20],
  ["2008-12-31", "2026-12-30", 17],
  ["2008-12-31", "2026-12-31", 18],
])("born on %s, on %s one is %i", (birthDate, today, age) => {
  expect(ageOn(birthDate, today)).toBe(age);
});

test("the eighteenth birthday admits; a day short refuses the identity for good and keeps nothing else", async () => {
  const server = await testServer({ now: "2026-02-28T12:00:00Z" });
  const [adult, minor] = [await server.addAccount(), await server.addAccount("teen+app@example.org")];
  expect(await adult.call(routes.confirmAge, born("2008-02-28"))).toMatchObject({ birthDate: "2008-02-28" });

  expect(await minor.refused(routes.confirmAge, born("2008-02-29"))).toMatchObject({ status: 403, code: "underage" });
  expect((await minor.refused(routes.readAccount)).status).toBe(401);
  expect(await server.db.many(sql`SELECT id FROM users`)).toEqual([{ id: adult.id }]);
  await expect(server.addAccount("teen@example.org")).rejects.toMatchObject({ code: "underage" });
});

test("a slip is named and costs nothing, and a stored date cannot be changed", async () => {
  const server = await testServer({ now: "2026-06-01T12:00:00Z" });
  const ada = await server.addAccount();
  for (const slip of ["2062-01-01", "0195-01-01", "1995-02-30", "01/02/1995"]) {
    expect(await ada.refused(routes.confirmAge, born(slip))).toMatchObject({
      status: 400,
      fields: { birthDate: expect.any(String) },
    });
  }
  expect((await ada.refused(routes.confirmAge, { body: { birthDate: "1995-02-01" } })).fields).toHaveProperty(
    "acceptTerms",
  );

  await ada.call(routes.confirmAge, born("1995-02-01"));
  await ada.call(routes.confirmAge, born("1995-02-01"));
  expect((await ada.refused(routes.confirmAge, born("2015-02-01"))).status).toBe(409);
  expect(await ada.call(routes.readAccount)).toMatchObject({ birthDate: "1995-02-01" });
});

test("an age refusal also holds for a +tag account that had signed in before it", async () => {
  const server = await testServer({ now: "2026-06-01T12:00:00Z" });
  const [first, spare] = [await server.addAccount("teen@example.org"), await server.addAccount("teen+2@example.org")];
  await first.refused(routes.confirmAge, born("2010-01-01"));

  expect(await spare.refused(routes.confirmAge, born("1995-01-01"))).toMatchObject({ status: 403, code: "underage" });
});

test("age counts on the member's own date, and her card reads 18 while the server's date lags", async () => {
  const server = await testServer({ now: "2026-06-01T20:00:00Z" });
  const [inAuckland, inHonolulu] = [await server.addAccount(), await server.addAccount()];
  const at = (birthDate: string, utcOffsetMinutes: number) => ({ body: { ...born(birthDate).body, utcOffsetMinutes } });
  expect((await inAuckland.refused(routes.confirmAge, at("2008-06-03", 2000))).fields).toHaveProperty(
    "utcOffsetMinutes",
  );
  await inAuckland.call(routes.confirmAge, at("2008-06-02", 720));

  const [viewer, eventId] = [await server.addMember({ minAge: 18, maxAge: 25 }), await server.addEvent()];
  const photo = await inAuckland.call(routes.uploadPhoto, { body: photoForm(await plainPicture().jpeg().toBuffer()) });
  await inAuckland.call(routes.saveProfile, { body: { ...viewer.profile, photoIds: [photo.id] } });
  await Promise.all([mark(viewer, eventId), mark(inAuckland, eventId)]);
  expect((await viewer.call(routes.listPeople, { params: { id: eventId } })).items).toMatchObject([{ age: 18 }]);

  await server.passTime(5 * HOUR);
  expect(await inHonolulu.refused(routes.confirmAge, at("2008-06-02", -600))).toMatchObject({ code: "underage" });
});
