import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { ROOT } from './run.js';

const fromApp = createRequire(join(ROOT, 'app/package.json'));
const FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** Writes Ionicons' font and glyph map with only the icons that the app uses, for app/metro.config.js to put in. */
export async function writeIconFont(folder) {
  const glyphs = fromApp('./iconsInUse')();
  const font = await subsetFont(readFileSync(fromApp.resolve(FONT)), String.fromCodePoint(...Object.values(glyphs)));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'Ionicons.ttf'), font);
  writeFileSync(join(folder, 'Ionicons.json'), JSON.stringify(glyphs));
}
