const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let canvasKitPromise;

/** Provides Skia's CanvasKit to component tests (`*.test.tsx`), compiling it once per process. */
module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    this.isComponentTest = context.testPath.endsWith('.tsx');
  }

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
    if (!this.isComponentTest) return;
    canvasKitPromise ??= require('canvaskit-wasm/bin/full/canvaskit')();
    this.global.CanvasKit = await canvasKitPromise;
  }

  async teardown() {
    // WatermelonDB never clears the 1.5 s timer of a queued write, which would outlast the time
    // that Jest gives a worker to exit.
    for (const timer of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
