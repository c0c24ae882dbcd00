import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

const FRAME_DURATION = 16;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalMock'));

setUpTests();

// The preset runs a frame every millisecond of fake time.
global.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_DURATION);

// Fake time: long enough for one dialog to close and the next to open.
configure({ asyncUtilTimeout: 3000 });
