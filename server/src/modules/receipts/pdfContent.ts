import type { StatementRow } from '../../shared/statementRows.ts';

export interface DetailRow {
  label: string;
  text: string;
}

/** A dated amount, such as a payment. */
export interface EntryRow {
  date: string;
  title: string;
  detail: string;
  amountPaise: number;
}

/** A section without rows is left out. */
export interface PdfSection {
  title: string;
  amounts?: StatementRow[];
  total?: StatementRow;
  entries?: EntryRow[];
}

/** The text of a receipt or a tax document in reading order, without layout. */
export interface PdfContent {
  title: string;
  /** The booking's code or the document's number, which each page repeats. */
  reference: string;
  titleDetails: string[];
  issuerName: string;
  issuerDetails: string[];
  warning?: string;
  heading: string;
  details: DetailRow[];
  sections: PdfSection[];
  subtotals: StatementRow[];
  total: StatementRow;
  /** Closing notes, beside a space for a signature. */
  declaration?: { notes: string[]; signatory: string };
  footnote: string;
}
