const { existsSync } = require("node:fs");
const { join } = require("node:path");

const files = { android: "./google-services.json", ios: "./GoogleService-Info.plist" };
const missing = Object.values(files).filter((file) => !existsSync(join(__dirname, file)));
if (missing.length === 1) throw new Error(`Crash reports need both Firebase files. Add ${missing[0]} to mobile/.`);

/** Firebase's file for each platform, or undefined for a build without crash reports. */
exports.firebaseFiles = missing.length === 0 ? files : undefined;
