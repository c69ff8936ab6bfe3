// Babel and esbuild behind a cache that both presets and every checkout share. Jest's own is kept for each project, and
// babel-jest loads Babel's configuration for each file only to name its entry.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { basename, extname, join, relative } = require('node:path');

const TOOLS = [
  './transformer.js',
  '../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'esbuild/package.json',
  'react-native-worklets/package.json',
];

/** All that babel-preset-expo compiles differently for each platform, outside a production build. */
const PLATFORM_CODE = /EXPO_OS/;

/** Flow, and code that a Babel plugin rewrites: Expo's settings, native components and Jest's mocks. */
const BABEL_CODE = /@flow|EXPO_|codegenNative|jest\./;
const WORKLET_CODE = /worklet|reanimated/i;
/** Under Jest these run their web form, which needs no plugin for its own worklets. */
const WORKLET_LIBRARY = /node_modules.react-native-(reanimated|worklets)/;
/** The Android picker reads a `const` before declaring it, which works only once Babel has made it a `var`. */
const BABEL_LIBRARY = /@react-native-picker/;

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const toolsHash = hashOf(...TOOLS.map((file) => readFileSync(require.resolve(file), 'utf8')));

/** esbuild compiles a library many times faster. Undefined for the app's own code, and for any that needs Babel. */
function compileLibrary(source, path) {
  const needsBabel = BABEL_CODE.test(source) || (WORKLET_CODE.test(source) && !WORKLET_LIBRARY.test(path));
  if (needsBabel || BABEL_LIBRARY.test(path) || !path.includes('node_modules')) return undefined;
  try {
    const { code, map } = require('esbuild').transformSync(source, {
      loader: { '.ts': 'ts', '.tsx': 'tsx' }[extname(path)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      // A scope of its own, in which it may declare a name that jest.config.js injects, such as Symbol.
      banner: '(() => {',
      footer: '})();',
      sourcefile: basename(path),
      sourcemap: true,
      tsconfigRaw: { compilerOptions: { alwaysStrict: true, useDefineForClassFields: false } },
    });
    return { code, map };
  } catch {
    return undefined;
  }
}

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

  /** For Hermes, as Metro does. With no engine named, the preset also rewrites classes and async functions. */
  function compileWithBabel(source, path, options) {
    babel ??= require('babel-jest').createTransformer({ caller: { ...babelOptions.caller, engine: 'hermes' } });
    const { code, map } = babel.process(source, path, options);
    return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
  }

  function transform(source, path, options) {
    const folder = join(options.config.cacheDirectory, 'prestart-transforms');
    const entry = join(folder, getCacheKey(source, path, options));
    if (existsSync(entry)) return JSON.parse(readFileSync(entry, 'utf8'));

    const result = compileLibrary(source, path) ?? compileWithBabel(source, path, options);
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${entry}.${process.pid}`, JSON.stringify(result));
    renameSync(`${entry}.${process.pid}`, entry);
    return result;
  }

  return { canInstrument: true, getCacheKey, process: transform };
};
