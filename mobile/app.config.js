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
  ["expo-build-properties", { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } }],
];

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
    // The offline cache holds chats.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: WEB_BASE_URL ? { baseUrl: WEB_BASE_URL } : {},
  plugins: [
    // Listed first, because the first plug-in's change is made last.
    withoutRemotePush,
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BLUE }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 112 }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your approximate location finds events near you. Other members never see it.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Choose photos for your profile. Only the ones that you pick are uploaded.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ...(firebaseFiles ? crashReportPlugins : []),
  ],
};
