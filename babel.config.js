const babelRuntime = require('@babel/runtime/package.json');

const METRO_PRESET_OPTIONS = {
  // Metro converts ES modules itself; see `experimentalImportSupport` in metro.config.js.
  disableImportExportTransform: true,
  // Without a version, Babel copies helpers newer than 7.0 into each module.
  enableBabelRuntime: babelRuntime.version,
};

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const presetOptions = isMetro ? METRO_PRESET_OPTIONS : undefined;
  return {
    presets: [['module:@react-native/babel-preset', presetOptions]],
    plugins: ['react-native-worklets/plugin'],
  };
};
