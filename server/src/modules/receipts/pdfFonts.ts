import { createRequire } from 'node:module';
import { kebabCase, memoize } from 'es-toolkit';
import { openSync, type Font } from 'fontkit';
import { removeInvisibleCharacters } from '../../shared/typedText.ts';

const require = createRequire(import.meta.url);

function resolveFontPath(family: string, weight = '400Regular'): string {
  return require.resolve(
    `@expo-google-fonts/${kebabCase(family)}/${weight}/${family}_${weight}.ttf`,
  );
}

const openFont = memoize((fontPath: string) => openSync(fontPath) as Font);

/**
 * Given a path, PDFKit parses the font's tables again for each document. It also
 * accepts a parsed font, which its type declarations omit.
 */
export const loadFont = (fontPath: string): never =>
  openFont(fontPath) as never;

export const FONT_PATHS = {
  regular: resolveFontPath('Inter'),
  semiBold: resolveFontPath('Inter', '600SemiBold'),
  heading: resolveFontPath('Poppins', '600SemiBold'),
};

// Each is both a Unicode script and the suffix of its Noto Sans family. Chinese and
// Korean are transliterated instead, because their font packages take 150 MB.
const FALLBACK_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Hebrew',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
  'Thai',
];

const SCRIPT_FONTS = FALLBACK_SCRIPTS.map((script) => ({
  fontPath: resolveFontPath(`NotoSans${script}`),
  // `scx` includes the punctuation that several scripts share, such as the danda.
  pattern: new RegExp(String.raw`^\p{scx=${script}}`, 'u'),
}));

function hasGlyphs(fontPath: string, grapheme: string): boolean {
  return [...removeInvisibleCharacters(grapheme)].every((character) =>
    openFont(fontPath).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** Returns the first font that can draw all of `grapheme`. PDFKit has no font fallback. */
export function findFontPath(
  grapheme: string,
  defaultFontPath: string,
): string | undefined {
  const scriptFontPaths = SCRIPT_FONTS.filter(({ pattern }) =>
    pattern.test(grapheme),
  ).map(({ fontPath }) => fontPath);
  // The heading font lacks Greek, Cyrillic and most symbols, which `semiBold` has.
  return [...scriptFontPaths, defaultFontPath, FONT_PATHS.semiBold].find(
    (fontPath) => hasGlyphs(fontPath, grapheme),
  );
}
