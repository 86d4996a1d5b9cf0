const { firebaseFiles } = require("./firebaseFiles");

// Firebase's native code cannot start without its files, so it is then left out of the app.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: firebaseFiles
    ? {}
    : { "@react-native-firebase/app": unlinked, "@react-native-firebase/crashlytics": unlinked },
};
