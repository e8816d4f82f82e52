const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release build writes EXPO_PUBLIC_ values into the modules that Metro caches, but the cache's
// keys leave them out. Here each set of values gets entries of its own.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// Terser would take a third of a web build's time.
config.transformer.minifierPath = require.resolve('./scripts/minify');
// Below this size Metro shortens a module's own parameters, which esbuild does anyway.
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
