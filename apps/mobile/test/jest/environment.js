const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let canvasKitPromise;

/** Provides Skia's CanvasKit to component tests (`*.test.tsx`), compiling it once per process. */
module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.isComponentTest = context.testPath.endsWith('.tsx');
  }

  async setup() {
    await super.setup();
    if (!this.isComponentTest) return;
    canvasKitPromise ??= require('canvaskit-wasm/bin/full/canvaskit')();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
