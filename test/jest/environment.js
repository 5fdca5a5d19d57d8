const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit());
    // jest-expo replaces fetch with a stub. Tests of the WebDAV client need Node's.
    this.global.nodeFetch = fetch;
  }
};
