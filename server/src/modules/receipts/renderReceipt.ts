import { join } from 'node:path';
import { Readable } from 'node:stream';
import { once, sumBy } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { formatRupees } from '../../utils/money.ts';
import type { Receipt, ReceiptAmount } from './buildReceipt.ts';
import { FONT_PATHS, loadFont } from './pdfFonts.ts';
import {
  drawCell,
  measureCellHeight,
  type TextCell,
  type TextStyle,
} from './pdfText.ts';
import type { ReceiptEntry } from './receiptEntries.ts';

// Lengths are in points, on an A4 page.
const PAGE_WIDTH = 595.28;
const MARGIN = 48;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const CONTENT_BOTTOM = 780;
const FOOTER_TOP = 796;
const HEADER_PADDING = 32;
const LOGO_SIZE = 56;
const ROW_GAP = 6;
const SECTION_GAP = 18;
const SECTION_MIN_HEIGHT = 84;
const SUMMARY_PADDING = 16;
const SUMMARY_ROW_HEIGHT = 21;

const COLORS = { header: '#065f46', border: '#e2e8f0', summary: '#ecfdf5' };

const STYLES = {
  headerTitle: { fontPath: FONT_PATHS.heading, size: 18, color: '#ffffff' },
  headerDetail: { fontPath: FONT_PATHS.regular, size: 9, color: '#d1fae5' },
  title: { fontPath: FONT_PATHS.heading, size: 16, color: '#0f172a' },
  section: { fontPath: FONT_PATHS.heading, size: 11, color: '#047857' },
  body: { fontPath: FONT_PATHS.regular, size: 10, color: '#0f172a' },
  strong: { fontPath: FONT_PATHS.semiBold, size: 10, color: '#0f172a' },
  label: { fontPath: FONT_PATHS.regular, size: 10, color: '#5b6b82' },
  caption: { fontPath: FONT_PATHS.regular, size: 8.5, color: '#5b6b82' },
  balance: { fontPath: FONT_PATHS.semiBold, size: 13, color: '#065f46' },
} satisfies Record<string, TextStyle>;

const COLUMNS = {
  full: { left: MARGIN, width: CONTENT_WIDTH },
  label: { left: MARGIN, width: 80 },
  value: { left: MARGIN + 88, width: CONTENT_WIDTH - 88 },
  description: { left: MARGIN + 88, width: CONTENT_WIDTH - 188 },
  operator: { left: MARGIN + LOGO_SIZE, width: 270 },
  right: { left: MARGIN, width: CONTENT_WIDTH, align: 'right' },
  summary: {
    left: MARGIN + SUMMARY_PADDING,
    width: CONTENT_WIDTH - 2 * SUMMARY_PADDING,
  },
} as const;

const loadLogo = once(() =>
  sharp(join(import.meta.dirname, '../../../public/logo.svg'))
    .resize(256)
    .flatten({ background: COLORS.header })
    .png()
    .toBuffer(),
);

function reserveHeight(document: PDFKit.PDFDocument, height: number): void {
  if (document.y + height > CONTENT_BOTTOM) document.addPage();
}

/** Draws cells side by side, on a new page when they do not fit on this one. */
function drawRow(document: PDFKit.PDFDocument, cells: TextCell[]): void {
  const height = Math.max(
    ...cells.map((cell) => measureCellHeight(document, cell)),
  );
  reserveHeight(document, height);
  const top = document.y;
  for (const cell of cells) drawCell(document, cell, top);
  document.y = top + height + ROW_GAP;
}

function measureColumnHeight(
  document: PDFKit.PDFDocument,
  cells: TextCell[],
): number {
  return sumBy(cells, (cell) => measureCellHeight(document, cell));
}

function drawColumn(
  document: PDFKit.PDFDocument,
  cells: TextCell[],
  top: number,
): void {
  let y = top;
  for (const cell of cells) y = drawCell(document, cell, y);
}

function buildHeaderCells(
  column: Omit<TextCell, 'text' | 'style'>,
  title: string,
  details: string[],
): TextCell[] {
  return [
    { ...column, text: title, style: STYLES.headerTitle },
    ...details.map((text) => ({ ...column, text, style: STYLES.headerDetail })),
  ];
}

function drawHeader(
  document: PDFKit.PDFDocument,
  receipt: Receipt,
  logo: Buffer,
): void {
  const columns = [
    buildHeaderCells(
      COLUMNS.operator,
      receipt.operatorName,
      receipt.operatorDetails,
    ),
    buildHeaderCells(COLUMNS.right, 'Receipt', [
      `Booking ${receipt.bookingCode}`,
      receipt.issuedAt,
    ]),
  ];
  const height =
    Math.max(...columns.map((cells) => measureColumnHeight(document, cells))) +
    2 * HEADER_PADDING;

  document.rect(0, 0, PAGE_WIDTH, height).fill(COLORS.header);
  // The offset cancels the padding inside the logo.
  document.image(logo, MARGIN - 8, HEADER_PADDING - 4, { width: LOGO_SIZE });
  for (const cells of columns) drawColumn(document, cells, HEADER_PADDING);
  document.y = height + SECTION_GAP + ROW_GAP;
}

function drawSectionTitle(document: PDFKit.PDFDocument, text: string): void {
  reserveHeight(document, SECTION_MIN_HEIGHT);
  const cell = { ...COLUMNS.full, text, style: STYLES.section };
  const bottom = drawCell(document, cell, document.y + SECTION_GAP) + 2;
  document.rect(MARGIN, bottom, CONTENT_WIDTH, 0.75).fill(COLORS.border);
  document.y = bottom + ROW_GAP;
}

function buildAmountCells(
  { label, amountPaise }: ReceiptAmount,
  style: TextStyle,
  column: Pick<TextCell, 'left' | 'width'> = COLUMNS.full,
): TextCell[] {
  return [
    { ...column, style, text: label },
    { ...column, style, text: formatRupees(amountPaise), align: 'right' },
  ];
}

function drawTrip(document: PDFKit.PDFDocument, receipt: Receipt): void {
  drawRow(document, [
    { ...COLUMNS.full, text: receipt.packageTitle, style: STYLES.title },
  ]);
  for (const { label, text } of receipt.tripDetails) {
    drawRow(document, [
      { ...COLUMNS.label, text: label, style: STYLES.label },
      { ...COLUMNS.value, text, style: STYLES.body },
    ]);
  }
}

function drawPrice(document: PDFKit.PDFDocument, receipt: Receipt): void {
  drawSectionTitle(document, 'Price');
  for (const charge of receipt.charges) {
    drawRow(document, buildAmountCells(charge, STYLES.body));
  }
  drawRow(document, buildAmountCells(receipt.total, STYLES.strong));
}

function drawEntries(
  document: PDFKit.PDFDocument,
  title: string,
  entries: ReceiptEntry[],
): void {
  if (entries.length > 0) drawSectionTitle(document, title);
  for (const entry of entries) {
    const amount = formatRupees(entry.amountPaise);
    const description = [
      { ...COLUMNS.description, text: entry.title, style: STYLES.body },
      { ...COLUMNS.description, text: entry.detail, style: STYLES.caption },
    ];
    const height = measureColumnHeight(document, description);
    reserveHeight(document, height);

    const top = document.y;
    drawCell(
      document,
      { ...COLUMNS.label, text: entry.date, style: STYLES.label },
      top,
    );
    drawColumn(document, description, top);
    drawCell(
      document,
      { ...COLUMNS.right, text: amount, style: STYLES.strong },
      top,
    );
    document.y = top + height + ROW_GAP;
  }
}

function drawSummary(document: PDFKit.PDFDocument, receipt: Receipt): void {
  const rows = [
    ...receipt.subtotals.map((subtotal) =>
      buildAmountCells(subtotal, STYLES.body, COLUMNS.summary),
    ),
    buildAmountCells(receipt.balance, STYLES.balance, COLUMNS.summary),
  ];
  const height = rows.length * SUMMARY_ROW_HEIGHT + 2 * SUMMARY_PADDING;
  reserveHeight(document, SECTION_GAP + height);

  const top = document.y + SECTION_GAP;
  document
    .roundedRect(MARGIN, top, CONTENT_WIDTH, height, 10)
    .fill(COLORS.summary);
  for (const [index, cells] of rows.entries()) {
    const rowTop = top + SUMMARY_PADDING + index * SUMMARY_ROW_HEIGHT;
    for (const cell of cells) drawCell(document, cell, rowTop);
  }
}

function drawFooters(document: PDFKit.PDFDocument, receipt: Receipt): void {
  const style = STYLES.caption;
  const note = `${receipt.bookingCode} · This is a record of payments and refunds, not a tax invoice.`;
  const pageCount = document.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index++) {
    const pageLabel = `Page ${index + 1} of ${pageCount}`;
    document.switchToPage(index);
    drawCell(document, { ...COLUMNS.full, text: note, style }, FOOTER_TOP);
    drawCell(
      document,
      { ...COLUMNS.right, text: pageLabel, style },
      FOOTER_TOP,
    );
  }
}

export async function renderReceipt(receipt: Receipt): Promise<Readable> {
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: loadFont(FONT_PATHS.regular),
    bufferPages: true,
    lang: 'en-IN',
    info: {
      Title: `Receipt ${receipt.bookingCode}`,
      Author: receipt.operatorName,
    },
  });
  drawHeader(document, receipt, await loadLogo());
  drawTrip(document, receipt);
  drawPrice(document, receipt);
  drawEntries(document, 'Payments', receipt.payments);
  drawEntries(document, 'Refunds', receipt.refunds);
  drawSummary(document, receipt);
  drawFooters(document, receipt);
  document.end();
  return Readable.from(document);
}
