function project(platform, extensions) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: extensions.map((extension) => `<rootDir>/src/**/*.test.${extension}`),
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/testing/startServer.js"],
    setupFilesAfterEnv: ["<rootDir>/testing/nativeParts.js"],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) => pattern.replace("(?!(", "(?!(@shopify|")),
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^@testing/(.*)$": "<rootDir>/testing/$1",
      // axios's Node build, so that screens reach the real server.
      "^axios$": require.resolve("axios"),
    },
  };
}

module.exports = {
  // Screens and device code (.test.tsx) run as each platform. Plain logic (.test.ts) is the same on both.
  projects: [project("ios", ["ts", "tsx"]), project("android", ["tsx"])],
  globalSetup: "<rootDir>/testing/globalSetup.js",
  globalTeardown: "<rootDir>/testing/globalTeardown.js",
  testTimeout: 180_000,
  maxWorkers: Math.max(2, Math.floor(require("node:os").availableParallelism() / 2)),
};
