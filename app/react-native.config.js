const { hasFirebase } = require('./buildSettings');

const unlinked = { platforms: { android: null, ios: null } };

/** Firebase's native code can't start without a project's files, so a build that has none leaves it out. */
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
