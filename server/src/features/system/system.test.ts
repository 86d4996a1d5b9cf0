import { routes, type Route } from "@meetup/contract";
import { expect, test } from "vitest";
import { productFeatures } from "..";
import { testServer } from "../../../testing";
import { createDatabase } from "../../../testing/cluster";
import { servedProcess } from "../../../testing/operator";

test("/openapi.json describes every route that is served, and no other", async () => {
  const { url } = await testServer();
  const { openapi, paths } = await (await fetch(`${url}/openapi.json`)).json();
  const served: Route[] = productFeatures.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route));

  expect(openapi).toMatch(/^3\./);
  expect(new Set(served)).toEqual(new Set(Object.values(routes)));
  expect(Object.values<object>(paths).flatMap(Object.keys)).toHaveLength(served.length);
  for (const { method, path, access, body, upload, reply, query } of served) {
    const operation = paths[path.replace(/:(\w+)/g, "{$1}")][method.toLowerCase()];
    const names = [...(path.match(/(?<=:)\w+/g) ?? []), ...Object.keys(query?.shape ?? {})];
    expect((operation.parameters ?? []).map(({ name }: { name: string }) => name).sort(), path).toEqual(names.sort());
    expect(operation.security, path).toHaveLength(access === "public" ? 0 : 1);
    expect(Boolean(operation.requestBody), path).toBe(Boolean(body ?? upload));
    expect(Boolean(operation.responses[200]?.content["application/json"]), path).toBe(Boolean(reply));
  }
});

test("replies, pages, refusals and malformed addresses all carry the security headers", async () => {
  const { url } = await servedProcess({ DATABASE_URL: await createDatabase(), PUBLIC_URL: "https://meet.example.org" });
  for (const path of ["/health", "/terms", "/app/", "/me", "/nothing-here", "/events/%zz"]) {
    const headers = Object.fromEntries((await fetch(url + path)).headers);
    expect(headers, path).toMatchObject({
      "x-content-type-options": "nosniff",
      "referrer-policy": "no-referrer",
      "strict-transport-security": "max-age=31536000",
    });
    expect(headers["content-security-policy"]!.split(";")).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "base-uri 'none'", "frame-ancestors 'none'"]),
    );
    expect(headers).not.toHaveProperty("access-control-allow-origin");
  }
});

test("a member's data is not cached, and plain http asks for no HSTS", async () => {
  const member = await (await testServer()).addMember();
  const { headers } = await member.send(routes.readAccount);
  expect(headers.get("cache-control")).toBe("no-store");
  expect(headers.has("strict-transport-security")).toBe(false);
});

test("large replies are compressed, but none that holds a token", async () => {
  const server = await testServer();
  const member = await server.addMember({ bio: "🎷".repeat(300) });
  const encodingOf = async (route: Route) => {
    const response = await member.send(route);
    expect((await response.arrayBuffer()).byteLength).toBeGreaterThan(1400);
    return response.headers.get("content-encoding");
  };

  expect(await encodingOf(routes.listTags)).toBe("gzip");
  expect(await encodingOf(routes.readAccount)).toBeNull();
  expect(await encodingOf(routes.exportAccount)).toBeNull();
});
