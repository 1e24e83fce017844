const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's own networking within reach, as Expo's set-up replaces it. */
module.exports = class extends ReactNativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, AbortController, AbortSignal, URL };
  }
};
