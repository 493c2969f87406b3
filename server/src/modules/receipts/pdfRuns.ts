import { createRequire } from 'node:module';
import anyAscii from 'any-ascii';
import type { Bidi } from 'bidi-js';
import { sortBy } from 'es-toolkit';
import { removeInvisibleExceptJoiners } from '../../shared/typedText.ts';
import { findFontPath } from './pdfFonts.ts';

// The declarations of bidi-js describe a default export, which its CommonJS entry lacks.
const createBidi = createRequire(import.meta.url)('bidi-js') as () => Bidi;
const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter();

// Symbols include emoji. `\p{C}` is control, private-use and unassigned code points.
const DECORATION_PATTERN = /[\p{So}\p{Sk}\p{Me}\p{C}]/gu;
const UNPRINTED_PATTERN = /[\p{Cc}\p{Co}]/gu;
// A mark without a letter would form one grapheme with the space before it.
const LEADING_MARKS_PATTERN = /^[\p{M}\u200C\u200D]+/u;
/** fontkit reverses every string of these scripts, also one of digits. */
const REVERSED_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const LETTER_OR_SPACE_PATTERN = /^[\p{L} ]/u;
/** Every default font has these glyphs, so most text needs no segmentation. */
const ASCII_PATTERN = /^[ -~]*$/;

/** Text that PDFKit draws in one call. */
export interface FontRun {
  text: string;
  fontPath: string;
  isRightToLeft: boolean;
}

interface LogicalRun extends FontRun {
  startIndex: number;
  isJoinable: boolean;
}

export function splitIntoGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function toPrintableGrapheme(grapheme: string, fontPath: string): string {
  if (findFontPath(grapheme, fontPath)) return grapheme;
  return anyAscii(grapheme.replace(DECORATION_PATTERN, ''));
}

function toPrintableWord(word: string, fontPath: string): string {
  if (ASCII_PATTERN.test(word)) return word;
  return splitIntoGraphemes(word.replace(UNPRINTED_PATTERN, ''))
    .map((grapheme) => toPrintableGrapheme(grapheme, fontPath))
    .join('')
    .replace(LEADING_MARKS_PATTERN, '');
}

/** Drops symbols that no font has, and transliterates such letters. */
export function listPrintableWords(text: string, fontPath: string): string[] {
  return removeInvisibleExceptJoiners(text)
    .normalize('NFC')
    .split(/\s+/)
    .map((word) => toPrintableWord(word, fontPath))
    .filter((word) => word !== '');
}

/** Of reversed text, only letters and spaces can share a run. Digits keep their order. */
function isJoinable(grapheme: string, isRightToLeft: boolean): boolean {
  const isReversed = isRightToLeft || REVERSED_SCRIPT_PATTERN.test(grapheme);
  return !isReversed || LETTER_OR_SPACE_PATTERN.test(grapheme);
}

function canJoin(run: LogicalRun, nextRun: LogicalRun): boolean {
  return (
    run.isJoinable &&
    nextRun.isJoinable &&
    run.fontPath === nextRun.fontPath &&
    run.isRightToLeft === nextRun.isRightToLeft
  );
}

/** Splits one line of printable words into runs, in their order from left to right. */
export function splitIntoFontRuns(
  line: string,
  defaultFontPath: string,
): FontRun[] {
  if (ASCII_PATTERN.test(line)) {
    return [{ text: line, fontPath: defaultFontPath, isRightToLeft: false }];
  }
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs: LogicalRun[] = [];
  for (const { segment, index } of graphemeSegmenter.segment(line)) {
    const previousRun = runs.at(-1);
    const isRightToLeft = (embedding.levels[index] ?? 0) % 2 === 1;
    const fontPath =
      segment === ' ' && previousRun
        ? previousRun.fontPath
        : findFontPath(segment, defaultFontPath);
    // Transliterating a neighbour can regroup marks into a grapheme that no font has.
    if (!fontPath) continue;

    const text =
      (isRightToLeft && bidi.getMirroredCharacter(segment)) || segment;
    const run = {
      text,
      fontPath,
      isRightToLeft,
      startIndex: index,
      isJoinable: isJoinable(segment, isRightToLeft),
    };

    if (previousRun && canJoin(previousRun, run)) previousRun.text += text;
    else runs.push(run);
  }
  const visualOrder = bidi.getReorderedIndices(line, embedding);
  return sortBy(runs, [({ startIndex }) => visualOrder.indexOf(startIndex)]);
}
