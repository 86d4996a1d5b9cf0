const { withEntitlementsPlist } = require("expo/config-plugins");
const { version } = require("../package.json");
const { firebaseFiles } = require("./firebaseFiles");

const { EXPO_PUBLIC_SERVER_URL = "", WEB_BASE_URL, NODE_ENV } = process.env;
const appId = process.env.APP_ID || "org.example.eventmeetup";
const buildNumber = process.env.BUILD_NUMBER || "1";
const BLUE = "#2563EB";

// The web build talks to the server that serves it. A phone's release build has to be told, and refuses plain HTTP.
if (NODE_ENV === "production" && !WEB_BASE_URL && !/^https:\/\/[^\s/]+\/?$/.test(EXPO_PUBLIC_SERVER_URL)) {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address, like https://meet.example.org.");
}

// The server's links open the app once it answers for them in /.well-known.
const linkHost = EXPO_PUBLIC_SERVER_URL.startsWith("https://") ? new URL(EXPO_PUBLIC_SERVER_URL).hostname : undefined;
const appLinks = {
  action: "VIEW",
  autoVerify: true,
  category: ["BROWSABLE", "DEFAULT"],
  data: ["/app/", "/e/"].map((pathPrefix) => ({ scheme: "https", host: linkHost, pathPrefix })),
};

/** expo-notifications claims Apple's push service, but every notification here is raised on the phone. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
}

const crashReportPlugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];
const crashReportLinking = { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] };

module.exports = {
  name: "Event Meetup",
  slug: "event-meetup-dating",
  scheme: "eventmeetup",
  version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    googleServicesFile: firebaseFiles?.ios,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BLUE,
    },
    intentFilters: linkHost && [appLinks],
    // The offline cache holds chats. A phone-to-phone transfer ignores this, and obeys expo-secure-store's rules.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.CAMERA",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: WEB_BASE_URL ? { baseUrl: WEB_BASE_URL } : {},
  plugins: [
    // Listed first, because the first plug-in's change is made last.
    withoutRemotePush,
    // Xcode 27 requires scenes. This removes the line by which Firebase finds its place, so it is listed before Firebase.
    ["expo-build-properties", { ios: { enableSceneSupport: true, ...(firebaseFiles && crashReportLinking) } }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BLUE }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 112 }],
    // The App Store wants a text for every sensor that a library links, asked for or not.
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your approximate location finds events near you. Other members never see it.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: "Event Meetup does not use your motion or fitness data, and never asks for it.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos for your profile. Only the ones that you pick are uploaded.",
        cameraPermission: "Event Meetup does not use the camera. Profile photos come from your library.",
        microphonePermission: false,
      },
    ],
    ...(firebaseFiles ? crashReportPlugins : []),
  ],
};
