import { sumBy } from 'es-toolkit';
import { FONT_PATHS } from './pdfFonts.ts';
import {
  drawCell,
  measureCellHeight,
  type TextCell,
  type TextStyle,
} from './pdfText.ts';

// Lengths are in points, on an A4 page.
export const PAGE_WIDTH = 595.28;
export const MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = 780;
export const FOOTER_TOP = 796;
export const HEADER_PADDING = 32;
export const LOGO_SIZE = 56;
export const ROW_GAP = 6;
export const SECTION_GAP = 18;
export const SECTION_MIN_HEIGHT = 84;
export const SUMMARY_PADDING = 16;
export const SUMMARY_ROW_HEIGHT = 21;
export const AMOUNT_WIDTH = 100;
const SIGNATURE_WIDTH = 200;
export const SIGNATURE_HEIGHT = 26;

export const COLORS = {
  header: '#065f46',
  border: '#e2e8f0',
  summary: '#ecfdf5',
  warning: '#fee2e2',
};

export const STYLES = {
  headerTitle: { fontPath: FONT_PATHS.heading, size: 18, color: '#ffffff' },
  headerDetail: { fontPath: FONT_PATHS.regular, size: 9, color: '#d1fae5' },
  title: { fontPath: FONT_PATHS.heading, size: 16, color: '#0f172a' },
  section: { fontPath: FONT_PATHS.heading, size: 11, color: '#047857' },
  body: { fontPath: FONT_PATHS.regular, size: 10, color: '#0f172a' },
  strong: { fontPath: FONT_PATHS.semiBold, size: 10, color: '#0f172a' },
  label: { fontPath: FONT_PATHS.regular, size: 10, color: '#5b6b82' },
  caption: { fontPath: FONT_PATHS.regular, size: 8.5, color: '#5b6b82' },
  warning: { fontPath: FONT_PATHS.semiBold, size: 11, color: '#b91c1c' },
  total: { fontPath: FONT_PATHS.semiBold, size: 13, color: '#065f46' },
} satisfies Record<string, TextStyle>;

export const COLUMNS = {
  full: { left: MARGIN, width: CONTENT_WIDTH },
  label: { left: MARGIN, width: 80 },
  value: { left: MARGIN + 88, width: CONTENT_WIDTH - 88 },
  description: { left: MARGIN + 88, width: CONTENT_WIDTH - 188 },
  issuer: { left: MARGIN + LOGO_SIZE, width: 270 },
  right: { left: MARGIN, width: CONTENT_WIDTH, align: 'right' },
  notes: { left: MARGIN, width: CONTENT_WIDTH - SIGNATURE_WIDTH - 24 },
  signature: {
    left: PAGE_WIDTH - MARGIN - SIGNATURE_WIDTH,
    width: SIGNATURE_WIDTH,
    align: 'right',
  },
  summary: {
    left: MARGIN + SUMMARY_PADDING,
    width: CONTENT_WIDTH - 2 * SUMMARY_PADDING,
  },
} as const;

export function reserveHeight(
  document: PDFKit.PDFDocument,
  height: number,
): void {
  if (document.y + height > CONTENT_BOTTOM) document.addPage();
}

/** Draws cells side by side, on a new page when they do not fit on this one. */
export function drawRow(document: PDFKit.PDFDocument, cells: TextCell[]): void {
  const height = Math.max(
    ...cells.map((cell) => measureCellHeight(document, cell)),
  );
  reserveHeight(document, height);
  const top = document.y;
  for (const cell of cells) drawCell(document, cell, top);
  document.y = top + height + ROW_GAP;
}

export function measureColumnHeight(
  document: PDFKit.PDFDocument,
  cells: TextCell[],
): number {
  return sumBy(cells, (cell) => measureCellHeight(document, cell));
}

export function drawColumn(
  document: PDFKit.PDFDocument,
  cells: TextCell[],
  top: number,
): void {
  let y = top;
  for (const cell of cells) y = drawCell(document, cell, y);
}
