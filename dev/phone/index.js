// The entry point of debug builds: native services, with a fake store and fake ads.
import '../../src/native/polyfills';
import { createNativeServices } from '../../src/native/createNativeServices';
import { registerApp } from '../../src/native/registerApp';
import { createDevServices } from '../devServices';
import { addDevMenuItems } from './addDevMenuItems';

const nativeServices = createNativeServices();
const devServices = createDevServices(nativeServices);
const store = registerApp({ ...nativeServices, ...devServices });

addDevMenuItems({ ...devServices, store });
