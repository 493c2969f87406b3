import { chunk, sumBy } from 'es-toolkit';
import { loadFont } from './pdfFonts.ts';
import {
  listPrintableWords,
  splitIntoFontRuns,
  splitIntoGraphemes,
  type FontRun,
} from './pdfRuns.ts';

const LINE_HEIGHT_RATIO = 1.6;
const BASELINE_RATIO = 1.15;

export interface TextStyle {
  fontPath: string;
  size: number;
  color: string;
}

/** Text that wraps inside a column. Lengths are in points. */
export interface TextCell {
  text: string;
  style: TextStyle;
  left: number;
  width: number;
  align?: 'right';
}

interface MeasuredWord {
  text: string;
  width: number;
}

function getRunOptions(run: FontRun): PDFKit.Mixins.TextOptions {
  return {
    lineBreak: false,
    baseline: 'alphabetic',
    // `features` makes PDFKit shape the words together, but disables its cache.
    features: run.isRightToLeft && run.text.includes(' ') ? [] : undefined,
  };
}

function measureRunWidth(
  document: PDFKit.PDFDocument,
  run: FontRun,
  fontSize: number,
): number {
  return document
    .font(loadFont(run.fontPath), fontSize)
    .widthOfString(run.text, getRunOptions(run));
}

function measureLineWidth(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
): number {
  return sumBy(splitIntoFontRuns(line, style.fontPath), (run) =>
    measureRunWidth(document, run, style.size),
  );
}

/** Returns `word` whole, or in equal parts when it is wider than the cell. */
function splitWordToFit(
  document: PDFKit.PDFDocument,
  word: string,
  cell: TextCell,
): MeasuredWord[] {
  const width = measureLineWidth(document, word, cell.style);
  if (width <= cell.width) return [{ text: word, width }];

  const graphemes = splitIntoGraphemes(word);
  if (graphemes.length === 1) return [{ text: word, width }];
  const partCount = Math.ceil(width / cell.width);
  return chunk(graphemes, Math.ceil(graphemes.length / partCount)).flatMap(
    (part) => splitWordToFit(document, part.join(''), cell),
  );
}

/** Adds the widths of words, because shaping each longer line again is quadratic. */
function wrapText(document: PDFKit.PDFDocument, cell: TextCell): string[] {
  const spaceWidth = measureLineWidth(document, ' ', cell.style);
  const lines: MeasuredWord[] = [];
  for (const word of listPrintableWords(cell.text, cell.style.fontPath)) {
    const parts = splitWordToFit(document, word, cell);
    const line = lines.at(-1);
    const addedWidth = spaceWidth + sumBy(parts, ({ width }) => width);
    if (line && line.width + addedWidth <= cell.width) {
      line.text += ` ${word}`;
      line.width += addedWidth;
    } else {
      lines.push(...parts);
    }
  }
  return lines.length > 0 ? lines.map(({ text }) => text) : [''];
}

export function measureCellHeight(
  document: PDFKit.PDFDocument,
  cell: TextCell,
): number {
  return wrapText(document, cell).length * cell.style.size * LINE_HEIGHT_RATIO;
}

/** Draws `cell` downwards from `top`, and returns the y coordinate below it. */
export function drawCell(
  document: PDFKit.PDFDocument,
  cell: TextCell,
  top: number,
): number {
  const { style } = cell;
  let y = top;
  for (const line of wrapText(document, cell)) {
    let x = cell.left;
    if (cell.align === 'right') {
      x += cell.width - measureLineWidth(document, line, style);
    }
    for (const run of splitIntoFontRuns(line, style.fontPath)) {
      document
        .font(loadFont(run.fontPath), style.size)
        .fillColor(style.color)
        .text(run.text, x, y + style.size * BASELINE_RATIO, getRunOptions(run));
      x += measureRunWidth(document, run, style.size);
    }
    y += style.size * LINE_HEIGHT_RATIO;
  }
  return y;
}
