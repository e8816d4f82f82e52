module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset would add the worklets plugin itself, but can't give it options.
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // A phone's UI thread needs a copy of each worklet as text, and a browser doesn't.
    plugins: isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : [],
    // Babel would read each library's own source maps, and Metro has no use for them.
    inputSourceMap: false,
  };
};
