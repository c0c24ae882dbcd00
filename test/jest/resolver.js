const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro follows these packages' `react-native` field. Jest follows `main`,
// whose build has no worklets.
const SOURCE_PATHS = {
  'react-native-gesture-handler/ReanimatedSwipeable':
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  'react-native-gesture-handler/jest-utils':
    'react-native-gesture-handler/src/jestUtils',
  'react-native-gesture-handler': 'react-native-gesture-handler/src',
  'react-native-reorderable-list': 'react-native-reorderable-list/src',
};

module.exports = (request, options) =>
  resolveWithReanimated(SOURCE_PATHS[request] ?? request, options);
