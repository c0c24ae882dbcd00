// The entry point of release builds. Debug builds load dev/phone/index.js.
import './src/native/polyfills';
import { createNativeServices } from './src/native/createNativeServices';
import { registerApp } from './src/native/registerApp';

registerApp(createNativeServices());
