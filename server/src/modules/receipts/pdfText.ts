import { sumBy } from 'es-toolkit';
import { loadFont, splitIntoFontRuns, type FontRun } from './pdfFonts.ts';

const LINE_HEIGHT_RATIO = 1.6;
const BASELINE_RATIO = 1.15;

const graphemeSegmenter = new Intl.Segmenter();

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

function getRunOptions(run: FontRun): PDFKit.Mixins.TextOptions {
  return {
    lineBreak: false,
    baseline: 'alphabetic',
    // `features` makes PDFKit shape the words together, but disables its cache.
    features: /\p{sc=Arabic}/u.test(run.text) ? [] : undefined,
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

/** Breaks between words, and inside a word only when it is wider than the cell. */
function wrapText(
  document: PDFKit.PDFDocument,
  { text, style, width }: TextCell,
): string[] {
  const fitsWidth = (line: string): boolean =>
    measureLineWidth(document, line.trim(), style) <= width;

  const segments = text
    .replace(/\s+/g, ' ')
    .split(/(?= )/)
    .flatMap((word) =>
      fitsWidth(word)
        ? word
        : Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment),
    );

  const lines: string[] = [];
  let currentLine = '';
  for (const segment of segments) {
    if (!fitsWidth(currentLine + segment)) {
      lines.push(currentLine);
      currentLine = '';
    }
    currentLine += segment;
  }
  return [...lines, currentLine].map((line) => line.trim());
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
