import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    globalSetup: "server/testing/globalSetup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from UTC and with a half-hour offset, so that code which leans on the process's zone fails.
    env: { TZ: "America/St_Johns" },
    projects: [
      { extends: true, test: { name: "server", globalSetup: [], include: ["{contract,server}/**/*.test.ts"] } },
      { extends: true, test: { name: "e2e", globalSetup: [], include: ["e2e/**/*.test.ts"], testTimeout: 180_000 } },
    ],
  },
});
