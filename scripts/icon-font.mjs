// The whole Ionicons font is 390 KB, eight seconds of a poor link. The web build gets only the icons that the app names.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/**
 * @param {string[]} sources The app's files. Each quoted word in them that is an icon's name counts.
 * @returns {Promise<Buffer>}
 */
export async function subsetIconFont(sources) {
  const codePoints = new Map(Object.entries(require(`${ICON_SET}/glyphmaps/Ionicons.json`)));
  const code = await Promise.all(sources.map((file) => readFile(file, 'utf8')));
  const words = new Set(code.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const glyphs = String.fromCodePoint(...[...words].flatMap((word) => codePoints.get(word) ?? []));
  const font = await readFile(require.resolve(`${ICON_SET}/Fonts/Ionicons.ttf`));
  return require('subset-font')(font, glyphs, { targetFormat: 'woff2' });
}
