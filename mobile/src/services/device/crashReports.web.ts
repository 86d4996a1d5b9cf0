import type * as Phone from "./crashReports";

// Crashlytics has no web version, and React already writes a caught error to the console.

export const startCrashReports: typeof Phone.startCrashReports = () => undefined;

export const reportCrash: typeof Phone.reportCrash = () => undefined;
