// ML Kit reports usage to Google with no opt-out on iOS, so iOS uses Apple's Vision instead.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/barcode-scanning': ANDROID_ONLY,
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
  },
};
