const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

let canvasKit;

/** React Native's export conditions, and the CanvasKit that Skia's mock needs. */
module.exports = class ReactNativeEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKit ??= await initCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
