const resolve = require('@react-native/jest-preset/jest/resolver');

/**
 * These are taken from their source, as Metro takes them. In their CommonJS builds a worklet captures
 * the whole of React Native, and Reanimated then loads every native module that there is.
 */
const WITH_WORKLETS = /bottom-sheet|gesture-handler|reorderable-list/;

const fromSource = (pkg, path) =>
  WITH_WORKLETS.test(path) ? { ...pkg, main: pkg['react-native'] ?? pkg.main } : pkg;

module.exports = (path, options) =>
  resolve(path, { ...options, packageFilter: (pkg) => fromSource(pkg, path) });
