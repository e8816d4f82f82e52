const { transform } = require('esbuild');
const { Buffer } = require('node:buffer');

/** Metro's minifier for the web build. Hermes takes its code unminified. */
module.exports = async function minify({ code, map, filename }) {
  const encodedMap = Buffer.from(JSON.stringify(map)).toString('base64');
  const mapUrl = `data:application/json;base64,${encodedMap}`;
  const result = await transform(`${code}\n//# sourceMappingURL=${mapUrl}`, {
    minify: true,
    sourcefile: filename,
    sourcemap: true,
    sourcesContent: false,
  });
  return { code: result.code.trimEnd(), map: JSON.parse(result.map) };
};
