import { range } from 'es-toolkit';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

async function extractPageText(document, pageNumber: number) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  return items
    .map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str))
    .join('')
    .replace(/\s+/g, ' ');
}

/** Returns the text of each page, with a space for each line break. */
export async function extractPdfPages(pdf: Buffer) {
  const document = await getDocument(new Uint8Array(pdf)).promise;
  const pages = await Promise.all(
    range(document.numPages).map((index) =>
      extractPageText(document, index + 1),
    ),
  );
  await document.destroy();
  return pages;
}
