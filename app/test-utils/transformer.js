// babel-jest behind a cache that both presets and every checkout share. Jest's own is kept for each project, and
// babel-jest loads Babel's configuration for each file only to name its entry.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative } = require('node:path');

const TOOLS = [
  './transformer.js',
  '../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'react-native-worklets/package.json',
];

/** All that babel-preset-expo compiles differently for each platform, outside a production build. */
const PLATFORM_CODE = /EXPO_OS/;

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolsHash = hashOf(...TOOLS.map((file) => readFileSync(require.resolve(file), 'utf8')));

exports.createTransformer = (babelOptions) => {
  let babel;

  function getCacheKey(source, path, { config, instrument }) {
    const platform = PLATFORM_CODE.test(source) && babelOptions.caller.platform;
    return hashOf(
      toolsHash,
      process.env.NODE_ENV,
      platform,
      instrument && path,
      relative(config.rootDir, path),
      source,
    );
  }

  function transform(source, path, options) {
    const folder = join(options.config.cacheDirectory, 'prestart-transforms');
    const entry = join(folder, getCacheKey(source, path, options));
    if (existsSync(entry)) return JSON.parse(readFileSync(entry, 'utf8'));

    babel ??= require('babel-jest').createTransformer(babelOptions);
    const { code, map } = babel.process(source, path, options);
    const result = { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${entry}.${process.pid}`, JSON.stringify(result));
    renameSync(`${entry}.${process.pid}`, entry);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transform };
};
