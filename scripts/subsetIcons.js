// Cuts Ionicons down to the icons that the app names, for the web's first load.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT, appSources } from './shell.js';

const VENDOR = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const { resolve } = createRequire(import.meta.url);
const readVendors = file => readFileSync(resolve(`${VENDOR}/${file}`));
const allGlyphs = JSON.parse(readVendors('glyphmaps/Ionicons.json'));
const font = readVendors('Fonts/Ionicons.ttf');

// Any quoted word may be an icon's name, and tabs add "-outline" to theirs.
const names = appSources()
  .filter(file => /\.jsx?$/.test(file))
  .flatMap(file => [
    ...readFileSync(path.join(ROOT, file), 'utf8').matchAll(
      /['"]([a-z-]+)['"]/g,
    ),
  ])
  .flatMap(([, word]) => [word, `${word}-outline`])
  .filter(name => Object.hasOwn(allGlyphs, name));
const glyphs = Object.fromEntries(names.map(name => [name, allGlyphs[name]]));

const folder = path.join(ROOT, 'app/generated');
mkdirSync(folder, { recursive: true });
writeFileSync(path.join(folder, 'icons.json'), JSON.stringify(glyphs));
writeFileSync(
  path.join(folder, 'icons.ttf'),
  await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), {
    targetFormat: 'sfnt',
  }),
);
