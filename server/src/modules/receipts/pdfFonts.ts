import { createRequire } from 'node:module';
import { kebabCase, memoize } from 'es-toolkit';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

function resolveFontPath(family: string, weight = '400Regular'): string {
  return require.resolve(
    `@expo-google-fonts/${kebabCase(family)}/${weight}/${family}_${weight}.ttf`,
  );
}

/**
 * Given a path, PDFKit parses the font's tables again for each document. It also
 * accepts a parsed font, which its type declarations omit.
 */
export const loadFont = memoize(
  (fontPath: string) => openSync(fontPath) as never,
);

export const FONT_PATHS = {
  regular: resolveFontPath('Inter'),
  semiBold: resolveFontPath('Inter', '600SemiBold'),
  heading: resolveFontPath('Poppins', '600SemiBold'),
};

// Each is both a Unicode script and the suffix of its Noto Sans family.
const FALLBACK_SCRIPTS = [
  'Arabic',
  'Bengali',
  'Devanagari',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

// A run includes the spaces between its words, because the words of an Urdu name
// are ordered right to left only when they are shaped together.
const FALLBACK_FONTS = FALLBACK_SCRIPTS.map((script) => ({
  fontPath: resolveFontPath(`NotoSans${script}`),
  runPattern: new RegExp(
    String.raw`\p{sc=${script}}(?: *\p{sc=${script}}|\p{sc=Inherited})*`,
    'u',
  ),
}));

const ANY_RUN_PATTERN = new RegExp(
  `(${FALLBACK_FONTS.map((font) => font.runPattern.source).join('|')})`,
  'u',
);

export interface FontRun {
  text: string;
  fontPath: string;
}

/** PDFKit has no font fallback, so each script is drawn as a run of its own. */
export function splitIntoFontRuns(
  text: string,
  defaultFontPath: string,
): FontRun[] {
  return text
    .split(ANY_RUN_PATTERN)
    .filter((runText) => runText !== '')
    .map((runText) => ({
      text: runText,
      fontPath:
        FALLBACK_FONTS.find((font) => font.runPattern.test(runText))
          ?.fontPath ?? defaultFontPath,
    }));
}
