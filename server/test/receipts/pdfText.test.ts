import fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { FONT_PATHS, loadFont } from '../../src/modules/receipts/pdfFonts.ts';
import {
  listPrintableWords,
  splitIntoFontRuns,
} from '../../src/modules/receipts/pdfRuns.ts';
import { drawCell } from '../../src/modules/receipts/pdfText.ts';

const MISSING_GLYPH_ID = 0;
const ARABIC_FONT = loadFont(
  splitIntoFontRuns('م', FONT_PATHS.regular)[0].fontPath,
);

function toPrintableText(text: string) {
  return listPrintableWords(text, FONT_PATHS.heading).join(' ');
}

function listRunTexts(line: string) {
  return splitIntoFontRuns(line, FONT_PATHS.regular).map(({ text }) => text);
}

function listGlyphIds(text: string) {
  return splitIntoFontRuns(toPrintableText(text), FONT_PATHS.heading)
    .flatMap((run) => loadFont(run.fontPath).layout(run.text).glyphs)
    .map(({ id }) => id);
}

function countShapedArabicCharacters(text: string) {
  const layout = vi.spyOn(ARABIC_FONT, 'layout');
  onTestFinished(() => layout.mockRestore());
  const style = { fontPath: FONT_PATHS.regular, size: 10, color: 'black' };
  drawCell(new PDFDocument(), { text, style, left: 0, width: 411 }, 0);
  return sumBy(layout.mock.calls, ([shapedText]) => shapedText.length);
}

test.each([
  ['Gulmarg ❄️ Snow Special 🏔️ → 4N/5D ★', 'Gulmarg Snow Special → 4N/5D ★'],
  ['Family 👨‍👩‍👧 🇮🇳 👍🏽 day 1️⃣', 'Family day 1'],
  ['\u202A𝐒𝐧𝐨𝐰\u202C\u2800', 'Snow'],
  ['王小明', 'WangXiaoMing'],
  ['김민준', 'GimMinJun'],
  ['やまだ', 'yamada'],
  ['Иван Γιώργος Nguyễn', 'Иван Γιώργος Nguyễn'],
])('%s is printed as %s', (text, expectedText) => {
  expect(toPrintableText(text)).toBe(expectedText);
});

test('no text has a missing glyph', () => {
  const character = fc
    .oneof(
      fc.integer({ min: 0, max: 0xfff }),
      fc.integer({ min: 0x1000, max: 0xd7ff }),
      fc.integer({ min: 0xe000, max: 0x1ffff }),
    )
    .map((codePoint) => String.fromCodePoint(codePoint));

  fc.assert(
    fc.property(fc.string({ unit: character }), (text) => {
      expect(listGlyphIds(text)).not.toContain(MISSING_GLYPH_ID);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the parts of a hyphenated Hebrew name run from right to left', () => {
  expect(listRunTexts('בן-דוד')).toEqual(['דוד', '-', 'בן']);
});

test('Urdu digits run from left to right', () => {
  expect(listRunTexts('۱۲')).toEqual(['۱', '۲']);
});

test.each([
  ['one word', 'محمد'.repeat(20)],
  ['many words', 'محمد '.repeat(16)],
])(
  'each letter of ten Arabic names of %s is shaped a few times',
  (_description, name) => {
    const text = Array(10).fill(name).join(', ');

    expect(countShapedArabicCharacters(text)).toBeLessThan(6 * 800);
  },
);
