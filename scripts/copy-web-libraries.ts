// Puts what runs in web workers, which Metro can't bundle, among the static files.
import { buildSync } from 'esbuild';
import { cpSync } from 'node:fs';

buildSync({
  entryPoints: ['src/platform/web/sqlite-worker.ts'],
  outfile: 'public/vendor/sqlite/worker.js',
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
});
cpSync(
  require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  'public/vendor/sqlite/sqlite3.wasm',
);
cpSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  'public/vendor/maplibre/maplibre-gl-worker.mjs',
);

// Expo serves no static file from outside a project, and dev/ is a project of its own.
cpSync('public', 'dev/public', { recursive: true });
