import { expect, onTestFinished, test, vi } from "vitest";
import { createDatabase } from "../../../testing/cluster";
import { startServerProcess } from "../../../testing/serverProcess";
import { testServer } from "../../../testing";
import { commonVariables, readEnvironment } from "../../cli/environment";

const FINGERPRINTS = ["ab", "0F"].map((byte) => Array(32).fill(byte).join(":"));

test("with the stores' settings, both files name the app as JSON, with no redirect", async () => {
  const { services, mailbox } = await testServer();
  const server = await startServerProcess({
    DATABASE_URL: await createDatabase(),
    DATA_DIR: services.settings.dataDir,
    SMTP_URL: mailbox.url,
    APP_ID: "org.example.meet",
    APPLE_TEAM_ID: "ABCDE12345",
    ANDROID_CERT_SHA256: FINGERPRINTS.join(", "),
  });
  onTestFinished(async () => void (await server.stop()));
  async function read(name: string) {
    const reply = await fetch(`${server.url}/.well-known/${name}`, { redirect: "error" });
    expect(reply.headers.get("content-type")).toMatch(/^application\/json/);
    return reply.json();
  }

  expect(await read("apple-app-site-association")).toEqual({
    applinks: {
      details: [{ appIDs: ["ABCDE12345.org.example.meet"], components: [{ "/": "/app/*" }, { "/": "/e/*" }] }],
    },
  });
  expect(await read("assetlinks.json")).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "org.example.meet",
        sha256_cert_fingerprints: FINGERPRINTS.map((each) => each.toUpperCase()),
      },
    },
  ]);
});

test("a mistyped team or fingerprint is named", () => {
  vi.stubEnv("APPLE_TEAM_ID", "My Team");
  vi.stubEnv("ANDROID_CERT_SHA256", "AB:CD");
  expect(() => readEnvironment(commonVariables)).toThrow(
    /APPLE_TEAM_ID: set it to.*\n.*ANDROID_CERT_SHA256: set it to/,
  );
});
