import type * as Crashlytics from "@react-native-firebase/crashlytics";
import { TurboModuleRegistry } from "react-native";

const FRAME = /^\s+at .+:\d+:\d+\)?$/;

type Hermes = {
  enablePromiseRejectionTracker: (options: {
    allRejections: true;
    onUnhandled: (id: number, why: unknown) => void;
  }) => void;
};

let record: ((error: Error) => void) | undefined;

/** Only the kind of error and where it was thrown, since a message can quote a name, an address or a chat. */
function anonymous(thrown: unknown): Error {
  const { name, message, stack = "" } = thrown instanceof Error ? thrown : new Error();
  const frames = stack
    .replace(message, "")
    .split("\n")
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(name), { stack: [name, ...frames].join("\n") });
}

/** Does nothing in a build without the Firebase files, in Expo Go, or while debugging. */
export function startCrashReports(): void {
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws where its native half is missing.
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics") as typeof Crashlytics;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  record = (error) => recordError(crashlytics, error);

  // The library has just installed a handler that sends whatever it is given.
  const send = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, fatal) => send(anonymous(thrown), fatal));

  // The library watches a Promise polyfill that Hermes does not use, and React Native watches only while debugging.
  (globalThis as unknown as { HermesInternal: Hermes }).HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, why) => reportCrash(why),
  });
}

export function reportCrash(thrown: unknown): void {
  record?.(anonymous(thrown));
}
