import { defineConfig } from "vitest/config";

const shared = {
  // A worker loads the server once for all its files. Each test has a server and a database of its own.
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  setupFiles: ["server/testing/forkFromBundle.ts"],
  testTimeout: 60_000,
  hookTimeout: 60_000,
  // Far from UTC and with a half-hour offset, so that code which leans on the process's zone fails.
  env: { TZ: "America/St_Johns" },
};

export default defineConfig({
  test: {
    globalSetup: "server/testing/globalSetup.ts",
    projects: [
      { test: { ...shared, name: "server", include: ["{contract,server}/**/*.test.ts"] } },
      {
        test: {
          ...shared,
          name: "e2e",
          include: ["e2e/**/*.test.ts"],
          setupFiles: [...shared.setupFiles, "e2e/testing/afterEachFile.ts"],
          testTimeout: 180_000,
        },
      },
    ],
  },
});
