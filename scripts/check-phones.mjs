// What can be checked of the phone apps with no SDK: both bundles, and the native projects that Expo generates.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";
import { expoCli, expoEnv, root, run } from "./run.mjs";

const LINK_HOST = "meet.example.org";
const SERVER_URL = `https://${LINK_HOST}`;
const APP_ID = "org.example.check";
const HERMES_MAGIC = "c61fbc03c103191f";
const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
].map((name) => `android.permission.${name}`);
/** The App Store refuses an upload whose code names one of these with no text for it. */
const SENSOR_TEXTS = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSLocationWhenInUseUsageDescription: /import CoreLocation/,
  NSMotionUsageDescription: /import CoreMotion/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
};
// The development client's, whose build phase strips it from a release.
const OTHER_TEXTS = ["NSLocalNetworkUsageDescription"];

const mobile = join(root, "mobile");
const scratch = mkdtempSync(join(tmpdir(), "meetup-phones-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
const env = { ...expoEnv, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_SERVER_URL: SERVER_URL, APP_ID };

/** @param {string} cwd @param {string[]} args @param {Record<string, string>} [settings] */
function outputOf(cwd, args, settings) {
  return spawnSync(process.execPath, args, { cwd, env: { ...process.env, ...env, ...settings }, encoding: "utf8" });
}

/** `export:embed` is the step that Xcode and Gradle run for a release. */
function checkReleaseNeedsServer() {
  const embed = [expoCli, "export:embed", "--platform", "ios", "--dev", "false", "--bundle-output", join(scratch, "x")];
  for (const address of ["", "http://meet.example.org"]) {
    const { status, stderr } = outputOf(mobile, embed, { EXPO_PUBLIC_SERVER_URL: address, NODE_ENV: "production" });
    assert.notEqual(status, 0);
    assert.match(stderr, /Set EXPO_PUBLIC_SERVER_URL/);
  }
}

function checkBundles() {
  // Hermes's compiler is not published for Linux on Arm.
  const bytecode = process.platform !== "linux" || process.arch === "x64";
  const output = join(mobile, "dist/phones");
  // Each worker warms up Babel anew, and the other stages need the cores.
  const options = [
    "-p",
    "ios",
    "-p",
    "android",
    "--max-workers",
    "2",
    "--output-dir",
    output,
    ...(bytecode ? [] : ["--no-bytecode"]),
  ];
  run(process.execPath, [expoCli, "export", ...options], { cwd: mobile, env: { ...env, NODE_ENV: "production" } });
  const { fileMetadata } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8"));
  for (const platform of ["ios", "android"]) {
    const bundle = readFileSync(join(output, fileMetadata[platform].bundle));
    if (bytecode) assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC);
    assert.ok(bundle.includes(SERVER_URL), `The ${platform} bundle lacks the server's address.`);
  }
}

/** Prebuild rewrites package.json, so it gets a copy of the app. @param {boolean} firebase */
function prebuildCopy(firebase) {
  const copy = join(scratch, firebase ? "firebase" : "plain");
  const app = join(copy, "mobile");
  const leftOut = /^(ios|android|dist|src|\.|google-?service)/i;
  cpSync(mobile, app, { recursive: true, filter: (path) => !leftOut.test(relative(mobile, path)) });
  cpSync(join(root, "package.json"), join(copy, "package.json"));
  symlinkSync(join(root, "node_modules"), join(copy, "node_modules"), "junction");
  if (firebase) {
    writeFileSync(join(app, "google-services.json"), JSON.stringify({ project_info: { project_id: "fake" } }));
    writeFileSync(join(app, "GoogleService-Info.plist"), plist.default.build({ PROJECT_ID: "fake" }));
  }
  run(process.execPath, [expoCli, "prebuild", "--no-install"], { cwd: app, env });
  return app;
}

/** @param {string} app @param {"ios" | "android"} platform @returns {string[]} */
function linkedFirebase(app, platform) {
  const autolinking = join(root, "node_modules/expo/bin/autolinking");
  const { stdout } = outputOf(app, [autolinking, "react-native-config", "--json", "--platform", platform]);
  return Object.keys(JSON.parse(stdout).dependencies).filter((name) => name.includes("firebase"));
}

/** @param {string} path @returns {string[]} That path in each of the app's libraries that has it. */
function inLibraries(path) {
  const { dependencies } = JSON.parse(readFileSync(join(mobile, "package.json"), "utf8"));
  return Object.keys(dependencies)
    .map((name) => join(root, "node_modules", name, path))
    .filter(existsSync);
}

function textsForLinkedSensors() {
  const sources = inLibraries("ios").flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => /\.(swift|mm?)$/.test(name))
      .map((name) => readFileSync(join(folder, name), "utf8")),
  );
  return Object.keys(SENSOR_TEXTS).filter((key) => sources.some((source) => SENSOR_TEXTS[key].test(source)));
}

/** @param {string} app @param {boolean} firebase */
function checkIos(app, firebase) {
  const read = (file) => readFileSync(join(app, "ios", file), "utf8");
  const info = plist.default.parse(read("EventMeetup/Info.plist"));
  assert.equal(info.CFBundleDisplayName, "Event Meetup");
  assert.ok(info.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes("eventmeetup")));
  assert.ok(read("EventMeetup.xcodeproj/project.pbxproj").includes(APP_ID));
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    [...textsForLinkedSensors(), ...OTHER_TEXTS].sort(),
  );
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, "EXExpoAppSceneDelegate");
  assert.match(read("EventMeetup/AppDelegate.swift"), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.equal(info.NSLocationDefaultAccuracyReduced, true);
  assert.deepEqual(info.UIBackgroundModes.sort(), ["fetch", "processing"]);
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, ["com.expo.modules.backgroundtask.processing"]);
  assert.deepEqual(
    { ...plist.default.parse(read("EventMeetup/EventMeetup.entitlements")) },
    { "com.apple.developer.associated-domains": [`applinks:${LINK_HOST}`] },
  );
  assert.equal(read("EventMeetup/AppDelegate.swift").includes("FirebaseApp.configure()"), firebase);
  assert.equal(linkedFirebase(app, "ios").length, firebase ? 2 : 0);
}

/** The permissions that the app's own libraries add when Gradle merges the manifests. @returns {string[]} */
function libraryPermissions() {
  return inLibraries("android/src/main/AndroidManifest.xml")
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

/** @param {import("expo/config-plugins").AndroidConfig.Manifest.ManifestActivity} activity */
function checkAppLinks(activity) {
  const verified = activity["intent-filter"].find(({ $ }) => $?.["android:autoVerify"] === "true");
  assert.deepEqual(
    verified.data.map(({ $ }) => `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}`),
    [`${SERVER_URL}/app/`, `${SERVER_URL}/e/`],
  );
}

/** Chats are in a database, and photos in a cache. @param {Record<string, string>} application */
function checkNothingIsCopied(application) {
  assert.equal(application["android:allowBackup"], "false");
  const [rules] = inLibraries(`android/src/main/res/${application["android:dataExtractionRules"].slice(1)}.xml`);
  const [transfer] = /<device-transfer>.*<\/device-transfer>/s.exec(readFileSync(rules, "utf8"));
  assert.deepEqual(transfer.match(/<include domain="\w+"/g), ['<include domain="sharedpref"']);
  assert.match(transfer, /<exclude domain="sharedpref" path="SecureStore"/);
}

/** @param {string} app @param {boolean} firebase */
async function checkAndroid(app, firebase) {
  const { Manifest, Scheme } = configPlugins.AndroidConfig;
  const file = await Manifest.readAndroidManifestAsync(join(app, "android/app/src/main/AndroidManifest.xml"));
  const asked = new Set(libraryPermissions());
  for (const { $ } of file.manifest["uses-permission"]) {
    if ($["tools:node"] === "remove") asked.delete($["android:name"]);
    else asked.add($["android:name"]);
  }
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
  assert.ok(Scheme.hasScheme("eventmeetup", file));
  checkAppLinks(Manifest.getMainActivityOrThrow(file));
  checkNothingIsCopied(Manifest.getMainApplicationOrThrow(file).$);
  assert.ok(readdirSync(join(app, "android/app/src/main/res/drawable-xxhdpi")).includes("notification_icon.png"));
  const gradle = readFileSync(join(app, "android/app/build.gradle"), "utf8");
  assert.ok(gradle.includes(`applicationId '${APP_ID}'`));
  assert.equal(gradle.includes("com.google.firebase.crashlytics"), firebase);
  assert.equal(linkedFirebase(app, "android").length, firebase ? 2 : 0);
}

checkReleaseNeedsServer();
for (const firebase of [false, true]) {
  const app = prebuildCopy(firebase);
  checkIos(app, firebase);
  await checkAndroid(app, firebase);
}
checkBundles();
console.log("Both bundles build, and both native projects are as expected with and without Firebase.");
