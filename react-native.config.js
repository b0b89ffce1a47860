const appConfig = require('./app.config');

// Firebase is linked only on a platform that has its configuration file. Without the file,
// Crashlytics' script phase fails the iOS build.
const platforms = Object.fromEntries(
  ['android', 'ios']
    .filter((platform) => !appConfig[platform].googleServicesFile)
    .map((platform) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
