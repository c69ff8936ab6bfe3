const glyphs = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const FOLDERS = ['components', 'constants', 'hooks', 'navigation', 'screens', 'services', 'utils', '../domain/src'];
const QUOTED_WORD = /(?<=['"])[a-z-]+(?=['"])/g;

function quotedWordsIn(name) {
  const folder = join(__dirname, name);
  return readdirSync(folder, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').match(QUOTED_WORD) ?? []);
}

/**
 * The Ionicons that the web build keeps, as code points by name: every one whose name is in quotes in the source, and
 * the outlines of the tabs' icons. Under Jest, drawing any other fails the test.
 */
module.exports = function iconsInUse() {
  const outlines = quotedWordsIn('navigation').map((word) => `${word}-outline`);
  const words = new Set([...FOLDERS.flatMap(quotedWordsIn), ...outlines]);
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => words.has(name)));
};
