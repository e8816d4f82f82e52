const { transformSync, version } = require('esbuild');
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const recipe = version + readFileSync(module.filename, 'utf8');

/** A Jest transformer for code that needs nothing of Babel's, which is far slower. */
module.exports = {
  getCacheKey: (source, path, { configString }) =>
    hash('sha1', recipe + configString + path + source),
  process: (source, path, { transformerConfig: { platform } }) =>
    transformSync(source, {
      // For an `.mjs` esbuild takes a default import as Node would, and not as Metro does.
      sourcefile: path.replace(/\.mjs$/, '.js'),
      sourcemap: true,
      sourcesContent: false,
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      // As in Babel, a field that only declares a type leaves an inherited value alone.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
