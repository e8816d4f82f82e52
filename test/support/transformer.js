const babelJest = require('babel-jest');
const { transformSync, version } = require('esbuild');
const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const recipe = version + readFileSync(module.filename, 'utf8');

const COMPILERS = {
  // For Hermes, as on a phone, Babel leaves classes and async functions as they are.
  babel: ({ platform, plugins }) =>
    babelJest.createTransformer({
      caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
      plugins,
    }),

  // For code that needs nothing of Babel's, which is far slower.
  esbuild: ({ platform }) => ({
    getCacheKey: (source, path, { configString }) => configString + path + source,
    process: (source, path) =>
      transformSync(source, {
        // For an `.mjs` esbuild takes a default import as Node would, and not as Metro does.
        sourcefile: path.replace(/\.mjs$/, '.js'),
        sourcemap: !path.includes('node_modules'),
        sourcesContent: false,
        loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
        format: 'cjs',
        jsx: 'automatic',
        define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
        // As in Babel, a field that only declares a type leaves an inherited value alone.
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      }),
  }),
};

/** Jest caches by project, but a file differs between iOS and Android only if it reads EXPO_OS. */
const compiled = new Map();

exports.createTransformer = ({ compiler, ...settings }) => {
  const transformer = COMPILERS[compiler](settings);
  return {
    canInstrument: transformer.canInstrument,
    getCacheKey: (...file) => hash('sha1', recipe + transformer.getCacheKey(...file)),
    process(source, path, options) {
      const platform = source.includes('EXPO_OS') ? settings.platform : '';
      const key = hash('sha1', compiler + platform + path + source);
      if (!compiled.has(key)) compiled.set(key, transformer.process(source, path, options));
      return { ...compiled.get(key) };
    },
  };
};
