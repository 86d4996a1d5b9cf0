import { appEvents, errorReply, routes, type Route } from "@meetup/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { photoForm, testServer } from "../testing";
import { PAGE_STATUSES, routeRows, socketRows, type Request } from "../testing/accessTable";
import { hostile, junk } from "../testing/hostileInput";
import { ownFacts, setScene } from "../testing/scene";
import { setRole } from "./features/members";
import { sql } from "./infrastructure/database";

const search = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 60), endOnFailure: true };

// A URL carries only text, and no half of a surrogate pair.
function inUrl(fields: unknown) {
  const spell = (value: unknown) => (typeof value === "string" ? Buffer.from(value).toString() : JSON.stringify(value));
  return Object.fromEntries(Object.entries(fields as object).map(([name, value]) => [name, spell(value)]));
}

function requests(route: Route, sound: Request, ids: string[], picture: Buffer): fc.Arbitrary<Request> {
  const damagedPicture = fc
    .tuple(fc.nat(picture.length), fc.uint8Array(), fc.boolean())
    .map(([at, noise, cut]) =>
      photoForm(Buffer.concat([picture.subarray(0, at), noise, picture.subarray(cut ? picture.length : at)])),
    );
  const bodies = route.body
    ? hostile(route.body, sound.body as object, ids)
    : route.upload
      ? damagedPicture
      : fc.constant(undefined);
  return fc.record({
    params: route.params ? hostile(route.params, sound.params, ids).map(inUrl) : fc.constant({}),
    query: route.query ? hostile(route.query, sound.query, ids).map(inUrl) : fc.constant({}),
    body:
      route.method === "GET"
        ? fc.constant(undefined)
        : fc.oneof({ weight: 9, arbitrary: bodies }, { weight: 1, arbitrary: junk }),
  });
}

test("no input to any route gets a 5xx, and every refusal is a well-formed error", { timeout: 300_000 }, async () => {
  const scene = await setScene(await testServer());
  const { server, ben, picture } = scene;
  await setRole(server.db, ben.email, "moderator");
  const ids = [...Object.values(scene.ids), ben.id, ...ben.profile.photoIds];

  for (const [name, [, sound]] of Object.entries(routeRows(scene, await ownFacts(server, ben)))) {
    const route: Route = routes[name as keyof typeof routes];
    const property = fc.asyncProperty(requests(route, sound, ids, picture), async (request) => {
      const response = await ben.send(route, request);
      const text = await response.text();
      expect(response.status, `${name}: ${text}`).toBeLessThan(500);
      if (!response.ok) errorReply.parse(JSON.parse(text));
      else if (route.reply) route.reply.parse(JSON.parse(text));
      // So that a spent allowance does not keep later input from the code behind it.
      if (response.status === 429) await server.db.run(sql`DELETE FROM allowances`);
    });
    const takesInput = route.params ?? route.query ?? route.method !== "GET";
    await fc.assert(property, { ...search, numRuns: takesInput ? search.numRuns : 1 });
    // Only the last row may end Ben's session, or the rows after it would have tested nothing.
    if (name !== "deleteAccount") await ben.call(routes.listTags);
  }
  expect(server.logLines.filter((line) => line.startsWith('{"level":50'))).toEqual([]);
});

test("no body, of any media type, gets a 5xx from a route or a page", async () => {
  const { server, ben } = await setScene(await testServer());
  const types = ["application/json", "application/x-www-form-urlencoded", "multipart/form-data", "multipart/form-data; boundary=b", "text/plain", ";"]; // prettier-ignore
  const part = '--b\r\nContent-Disposition: form-data; name="photo"';
  const bodies = [
    "",
    "{",
    '{"__proto__":{}}',
    "[".repeat(30_000),
    "email=%00&email=%ff&code=1",
    part,
    `${part}\r\n\r\nx\r\n--b--`,
  ];
  const pages = Object.keys(PAGE_STATUSES).flatMap((page) => (page.startsWith("POST") ? page.slice(5) : []));

  for (const path of [...pages, routes.requestCode.path, routes.report.path, routes.uploadPhoto.path]) {
    for (const type of types) {
      for (const body of bodies) {
        const headers = { authorization: `Bearer ${ben.sessionToken}`, "content-type": type };
        const response = await fetch(server.url + path, { method: "POST", headers, body });
        expect
          .soft(Math.floor(response.status / 100), `${path} ${type} ${body.slice(0, 40)}: ${await response.text()}`)
          .toBe(4);
      }
    }
  }
});

test("every socket frame is answered, never with a fault, and the socket stays open", async () => {
  const scene = await setScene(await testServer());
  const device = await scene.ben.connect();
  const events = Object.entries(socketRows(scene)).map(([type, [, sound]]) =>
    fc.record({
      type: fc.constant(type),
      data: fc.oneof(
        junk,
        ...Array(4).fill(hostile(appEvents[type as keyof typeof appEvents], sound, Object.values(scene.ids))),
      ),
    }),
  );
  const frames = fc.oneof(
    fc.oneof(...events, fc.record({ type: junk, data: junk })).map((frame) => JSON.stringify(frame)),
    fc.oneof(...events).map((frame) => JSON.stringify(frame)),
    fc.oneof(fc.string({ unit: "binary" }), fc.uint8Array()),
  );

  const property = fc.asyncProperty(frames, async (frame) => {
    const answered = new Promise((resolve) => device.socket.once("message", resolve));
    device.socket.send(frame);
    await answered;
    expect(device.frames.at(-1)!.data).not.toMatchObject({ code: expect.stringMatching(/internal|unavailable/) });
  });
  await fc.assert(property, { ...search, numRuns: 5 * search.numRuns });

  expect(new Set(device.frames.map(({ type }) => type))).toEqual(new Set(["error", "pong", "message:new"]));
  expect(device.socket.readyState).toBe(device.socket.OPEN);
});

test.each(["application/json", "application/x-www-form-urlencoded"])(
  "a call with no body works though its client names the type %s",
  async (type) => {
    const server = await testServer();
    const [ada, ben] = await Promise.all([server.addMember(), server.addMember()]);
    const headers = { authorization: `Bearer ${ada.sessionToken}`, "content-type": type };
    const status = async (method: string, path: string) => (await fetch(server.url + path, { method, headers })).status;

    expect(await status("PUT", `/blocks/${ben.id}`)).toBe(204);
    expect(await status("POST", "/reports")).toBe(400);
    expect(await status("DELETE", "/me")).toBe(204);
  },
);
