module.exports = {
  dependencies: {
    // Firebase on iOS requires dynamic frameworks, which WatermelonDB does not support.
    '@react-native-firebase/app': { platforms: { ios: null } },
    '@react-native-firebase/messaging': { platforms: { ios: null } },
    '@react-native-community/push-notification-ios': { platforms: { android: null } },
  },
};
