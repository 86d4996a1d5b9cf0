import { createRequire } from "node:module";
import { compileFunction } from "node:vm";
import * as contract from "@meetup/contract";
import axios, { type AxiosError } from "axios";
import { buildSync } from "esbuild";
import { WebSocket } from "ws";
import type { HeadlessApp } from "../../mobile/testing/headless/types";
import { packagePath } from "../src/infrastructure/paths";

const DEVICE_MODULES = [
  "react-native",
  "expo-localization",
  "expo-network",
  "@react-native-async-storage/async-storage",
];
const GLOBALS = ["module", "require", "window", "WebSocket", "setTimeout", "clearTimeout"];

let compiled: ReturnType<typeof compileFunction> | undefined;

/** The app's services as the web build has them, as a function: each call is a fresh start with its own state. */
function compileApp() {
  const { outputFiles } = buildSync({
    entryPoints: [packagePath("mobile/testing/headless/entry.ts")],
    bundle: true,
    write: false,
    format: "cjs",
    resolveExtensions: [".web.ts", ".ts", ".mjs", ".js", ".json"],
    external: [...DEVICE_MODULES, "@meetup/contract", "axios", "react", "react/*"],
  });
  return compileFunction(outputFiles[0]!.text, GLOBALS);
}

type Options = {
  /** Asked for each request and socket, as a load balancer would be. */
  serverUrl: () => string;
  /** How many times faster than real time the app's pauses and time-outs pass. */
  speed?: () => number;
  /** Hears the code of every error that the server answers a request with. */
  onRefusal?: (route: string, code: string | undefined) => void;
  /** What an earlier version left on the phone. */
  stored?: Record<string, string>;
};

/**
 * A phone that runs the app's own API client, socket, outboxes and caches. Only the device is a stand-in: its storage,
 * which outlives `kill`, and its timers.
 */
export function createAppPhone(
  member: { id: string; sessionToken: string; refreshToken?: string },
  { serverUrl, speed = () => 1, onRefusal, stored }: Options,
) {
  const tokens = JSON.stringify({ sessionToken: member.sessionToken, refreshToken: member.refreshToken });
  const storage = new Map(Object.entries({ tokens, ...stored }));
  let kill = () => {};
  const sockets = new Set<WebSocket>();

  /** Kills the app if it is running, and starts it. */
  function launch(): Promise<HeadlessApp> {
    kill();
    let alive = true;
    const timers = new Set<NodeJS.Timeout>();
    kill = () => {
      alive = false;
      timers.forEach(clearTimeout);
      sockets.forEach((socket) =>
        socket
          .removeAllListeners()
          .on("error", () => undefined)
          .terminate(),
      );
      sockets.clear();
    };
    const whileAlive = <Value>(next: () => Value) => (alive ? Promise.resolve(next()) : new Promise<never>(() => {}));

    function create(defaults: object) {
      const http = axios.create({ ...defaults, proxy: false });
      http.interceptors.request.use((config) =>
        whileAlive(() => Object.assign(config, { baseURL: serverUrl(), timeout: config.timeout! / speed() })),
      );
      http.interceptors.response.use(
        (response) => whileAlive(() => response),
        (error: AxiosError<contract.ErrorReply>) => {
          if (error.response) onRefusal?.(error.config!.url!, error.response.data.error?.code);
          return whileAlive(() => Promise.reject(error));
        },
      );
      return http;
    }

    class Socket extends WebSocket {
      constructor(_url: string, protocols: string[]) {
        super(serverUrl().replace(/^http/, "ws") + contract.SOCKET_PATH, protocols);
        sockets.add(this);
        this.on("close", () => sockets.delete(this));
      }
    }

    function startTimer(callback: () => void, ms = 0) {
      if (!alive) return undefined;
      const timer = setTimeout(() => (timers.delete(timer), callback()), ms / speed());
      timers.add(timer);
      return timer;
    }

    const listening = () => ({ remove() {} });
    const modules: Record<string, unknown> = {
      "@meetup/contract": contract,
      "@meetup/contract/limits": contract,
      axios: { create, isAxiosError: axios.isAxiosError },
      "react-native": { AppState: { addEventListener: listening } },
      "expo-localization": { getLocales: () => [{ languageTag: "en-IE" }], getCalendars: () => [{}] },
      "expo-network": { addNetworkStateListener: listening, getNetworkStateAsync: async () => ({ isConnected: true }) },
      "@react-native-async-storage/async-storage": {
        getItem: (key: string) => whileAlive(() => storage.get(key) ?? null),
        setItem: (key: string, value: string) => whileAlive(() => storage.set(key, value)),
        removeItem: (key: string) => whileAlive(() => storage.delete(key)),
        getAllKeys: () => whileAlive(() => [...storage.keys()]),
        multiGet: (keys: string[]) => whileAlive(() => keys.map((key) => [key, storage.get(key) ?? null])),
        multiRemove: (keys: string[]) => whileAlive(() => keys.forEach((key) => storage.delete(key))),
      },
    };
    const module = { exports: {} as { launch: (ownId: string) => Promise<HeadlessApp> } };
    (compiled ??= compileApp())(
      module,
      (name: string) => modules[name] ?? createRequire(packagePath("mobile/package.json"))(name),
      { location: { origin: "" }, addEventListener() {}, removeEventListener() {} },
      Socket,
      startTimer,
      (timer: NodeJS.Timeout) => (timers.delete(timer), clearTimeout(timer)),
    );
    return module.exports.launch(member.id);
  }

  const isConnected = () => [...sockets].some(({ readyState }) => readyState === WebSocket.OPEN);
  return { storage, launch, isConnected, kill: () => kill() };
}
