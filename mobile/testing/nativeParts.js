// Stand-ins for what only a phone has. Everything else, the server included, is real.
/* global jest */
globalThis.WebSocket = require("ws");

// The query cache's clean-up timers run for days, and would keep Jest from exiting.
require("@tanstack/react-query").timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  setInterval: (callback, ms) => setInterval(callback, ms).unref(),
  clearTimeout,
  clearInterval,
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(100),
  };
});

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-IE", regionCode: "IE", measurementSystem: "metric" }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock("expo-linking", () => ({
  createURL: (path) => `eventmeetup:/${path}`,
  getLinkingURL: jest.fn(() => null),
  useLinkingURL: () => require("expo-linking").getLinkingURL(),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));

jest.mock("expo-image", () => {
  const { Image } = require("react-native");
  const done = async () => true;
  return { Image: Object.assign(Image, { prefetch: done, clearMemoryCache: done, clearDiskCache: done }) };
});

jest.mock("expo-notifications", () => require("./notificationCentre").expoNotifications);

jest.mock("expo-task-manager", () => require("./backgroundTasks").taskManager);
jest.mock("expo-background-task", () => require("./backgroundTasks").backgroundTask);
