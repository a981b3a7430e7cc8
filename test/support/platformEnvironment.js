const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves Node's networking globals, which jest-expo replaces with stubs. `platformSetup.ts` restores them. */
module.exports = class PlatformEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, ReadableStream, TextDecoder, URL, URLSearchParams };
  }
};
