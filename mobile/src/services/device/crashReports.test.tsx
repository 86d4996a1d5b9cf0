// The library's JavaScript is real. Only its native half is a stand-in, which records what would leave the phone.
import { render, screen, waitFor } from "@testing-library/react-native";
import { Text, TurboModuleRegistry } from "react-native";
import { press } from "@testing/index";
import { CrashBoundary } from "@/components/feedback/CrashBoundary";
import { startCrashReports } from "./crashReports";

const SECRET = "ada@example.org wrote:\n    at Rosa's flat:20:30";
const sent = jest.fn(async () => undefined);
const reactNativeHandler = jest.fn();
let rejectionTracker;
globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (rejectionTracker = options) };

function linkFirebase() {
  const constants = {
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: "[DEFAULT]" }, options: {} }],
    FIREBASE_RAW_JSON: "{}",
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  };
  const unheard = { setAttribute() {}, addListener() {}, removeListeners() {} };
  const native = { getConstants: () => constants, recordErrorPromise: sent, logPromise: sent, ...unheard };
  for (const method of ["get", "getEnforcing"] as const) {
    const actual = TurboModuleRegistry[method];
    jest.spyOn(TurboModuleRegistry, method).mockImplementation((name) => (/RNFB/.test(name) ? native : actual(name)));
  }
}

async function crashAndRecover() {
  let broken = true;
  function FaultyScreen() {
    if (broken) throw new TypeError(SECRET);
    return <Text>Back again</Text>;
  }
  render(
    <CrashBoundary>
      <FaultyScreen />
    </CrashBoundary>,
  );
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();
  broken = false;
  await press("Start again");
  expect(screen.getByText("Back again")).toBeOnTheScreen();
}

beforeAll(() => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  ErrorUtils.setGlobalHandler(reactNativeHandler);
});
beforeEach(() => jest.clearAllMocks());

test("without Firebase, the error screen works and no handler is installed", async () => {
  startCrashReports();
  await crashAndRecover();
  expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
});

describe("with Firebase", () => {
  beforeAll(() => {
    linkFirebase();
    startCrashReports();
  });

  test("a screen's crash is reported with its kind and place, and without its message", async () => {
    await crashAndRecover();
    await waitFor(() => expect(sent).toHaveBeenCalledTimes(1));
    const [[report]] = sent.mock.calls;
    expect(report.message).toBe("TypeError");
    expect(report.frames[0].fn).toBe("FaultyScreen");
    expect(JSON.stringify(report)).not.toMatch(/ada@|Rosa/);
  });

  test("a rejection that Hermes finds unhandled is reported without its message", async () => {
    expect(rejectionTracker.allRejections).toBe(true);
    rejectionTracker.onUnhandled(1, new SyntaxError(SECRET));
    await waitFor(() => expect(sent).toHaveBeenCalledTimes(1));
    expect(sent.mock.calls[0][0].message).toBe("SyntaxError");
    expect(JSON.stringify(sent.mock.calls)).not.toMatch(/ada@|Rosa/);
  });

  test.each([
    ["error", new RangeError(SECRET)],
    ["string", SECRET],
  ])("an uncaught %s reaches Crashlytics and React Native without its text", async (_kind, thrown) => {
    await ErrorUtils.getGlobalHandler()(thrown, true);
    expect(sent).toHaveBeenCalledTimes(1);
    const [[{ message, stack }, fatal]] = reactNativeHandler.mock.calls;
    expect(fatal).toBe(true);
    expect(JSON.stringify([sent.mock.calls, message, stack])).not.toMatch(/ada@|Rosa/);
  });
});
