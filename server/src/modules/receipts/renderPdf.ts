import { join } from 'node:path';
import { Readable } from 'node:stream';
import { once } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { formatRupees } from '../../utils/money.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import type { StatementRow } from '../../shared/statementRows.ts';
import type { EntryRow, PdfContent, PdfSection } from './pdfContent.ts';
import {
  AMOUNT_WIDTH,
  COLORS,
  COLUMNS,
  CONTENT_WIDTH,
  drawColumn,
  drawRow,
  FOOTER_TOP,
  HEADER_PADDING,
  LOGO_SIZE,
  MARGIN,
  measureColumnHeight,
  PAGE_WIDTH,
  reserveHeight,
  ROW_GAP,
  SECTION_GAP,
  SECTION_MIN_HEIGHT,
  SIGNATURE_HEIGHT,
  STYLES,
  SUMMARY_PADDING,
  SUMMARY_ROW_HEIGHT,
} from './pdfLayout.ts';
import { FONT_PATHS, loadFont } from './pdfFonts.ts';
import {
  drawCell,
  measureCellHeight,
  type TextCell,
  type TextStyle,
} from './pdfText.ts';

const PDFS_PER_MINUTE = 10;

/** Rendering blocks the event loop for far longer than any other request. */
export const pdfLimiter = createRateLimiter(PDFS_PER_MINUTE);

const loadLogo = once(() =>
  sharp(join(import.meta.dirname, '../../../public/logo.svg'))
    .resize(256)
    .flatten({ background: COLORS.header })
    .png()
    .toBuffer(),
);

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
  content: PdfContent,
  logo: Buffer,
): void {
  const columns = [
    buildHeaderCells(COLUMNS.issuer, content.issuerName, content.issuerDetails),
    buildHeaderCells(COLUMNS.right, content.title, content.titleDetails),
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
  { label, amountPaise }: StatementRow,
  style: TextStyle,
  column: Pick<TextCell, 'left' | 'width'> = COLUMNS.full,
): TextCell[] {
  return [
    { ...column, width: column.width - AMOUNT_WIDTH, style, text: label },
    { ...column, style, text: formatRupees(amountPaise), align: 'right' },
  ];
}

function drawWarning(document: PDFKit.PDFDocument, text: string): void {
  const cell = { ...COLUMNS.summary, text, style: STYLES.warning };
  const top = document.y;
  const height = measureCellHeight(document, cell) + 2 * ROW_GAP;
  document
    .roundedRect(MARGIN, top, CONTENT_WIDTH, height, 8)
    .fill(COLORS.warning);
  drawCell(document, cell, top + ROW_GAP);
  document.y = top + height + SECTION_GAP;
}

function drawDetails(document: PDFKit.PDFDocument, content: PdfContent): void {
  drawRow(document, [
    { ...COLUMNS.full, text: content.heading, style: STYLES.title },
  ]);
  for (const { label, text } of content.details) {
    drawRow(document, [
      { ...COLUMNS.label, text: label, style: STYLES.label },
      { ...COLUMNS.value, text, style: STYLES.body },
    ]);
  }
}

function drawEntry(document: PDFKit.PDFDocument, entry: EntryRow): void {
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

function drawSection(
  document: PDFKit.PDFDocument,
  { title, amounts = [], total, entries = [] }: PdfSection,
): void {
  if (amounts.length === 0 && entries.length === 0 && !total) return;
  drawSectionTitle(document, title);
  for (const row of amounts) {
    if (row.heading)
      drawRow(document, [
        { ...COLUMNS.full, text: row.heading, style: STYLES.label },
      ]);
    drawRow(document, buildAmountCells(row, STYLES.body));
  }
  if (total) drawRow(document, buildAmountCells(total, STYLES.strong));
  for (const entry of entries) drawEntry(document, entry);
}

function drawSummary(document: PDFKit.PDFDocument, content: PdfContent): void {
  const rows = [
    ...content.subtotals.map((subtotal) =>
      buildAmountCells(subtotal, STYLES.body, COLUMNS.summary),
    ),
    buildAmountCells(content.total, STYLES.total, COLUMNS.summary),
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
  document.y = top + height;
}

function drawDeclaration(
  document: PDFKit.PDFDocument,
  { notes, signatory }: NonNullable<PdfContent['declaration']>,
): void {
  const name = { ...COLUMNS.signature, text: signatory, style: STYLES.strong };
  const role = {
    ...COLUMNS.signature,
    text: 'Authorised signatory',
    style: STYLES.caption,
  };
  const height = measureColumnHeight(document, [name, role]) + SIGNATURE_HEIGHT;
  reserveHeight(document, SECTION_GAP + height);

  const top = document.y + SECTION_GAP;
  drawColumn(
    document,
    notes.map((text) => ({ ...COLUMNS.notes, text, style: STYLES.caption })),
    top,
  );
  drawCell(document, role, drawCell(document, name, top) + SIGNATURE_HEIGHT);
}

function drawFooters(document: PDFKit.PDFDocument, content: PdfContent): void {
  const style = STYLES.caption;
  const note = `${content.reference} · ${content.footnote}`;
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

export async function renderPdf(content: PdfContent): Promise<Readable> {
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: loadFont(FONT_PATHS.regular),
    bufferPages: true,
    lang: 'en-IN',
    info: {
      Title: `${content.title} ${content.reference}`,
      Author: content.issuerName,
    },
  });
  drawHeader(document, content, await loadLogo());
  if (content.warning) drawWarning(document, content.warning);
  drawDetails(document, content);
  for (const section of content.sections) drawSection(document, section);
  drawSummary(document, content);
  if (content.declaration) drawDeclaration(document, content.declaration);
  drawFooters(document, content);
  document.end();
  return Readable.from(document);
}
