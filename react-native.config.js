/** Each platform links only the library that can schedule alerts on it. */
module.exports = {
  dependencies: {
    'react-native-notifications': { platforms: { android: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
