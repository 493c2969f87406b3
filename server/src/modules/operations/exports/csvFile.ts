import { Readable } from 'node:stream';
import { stringify, type Options } from 'csv-stringify/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { FileDownload } from '../../../http/fileDownload.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import { formatIndiaTime } from '../../../utils/calendarDates.ts';
import { PAISE_PER_RUPEE } from '../../../utils/money.ts';

/** The function that reads each cell, by the heading of its column. */
export type CsvColumns<Row> = Record<
  string,
  (row: Row) => string | number | null | undefined
>;

interface CsvExport<Row> {
  name: string;
  range: DateRange;
  columns: CsvColumns<Row>;
  /** Resolves to the rows after `lastRow`, and to none at the end. */
  listBatch: (lastRow?: Row) => Promise<Row[]>;
}

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  quoted_string: true,
  escape_formulas: true,
};

export function toRupees(amountPaise: number): number {
  return amountPaise / PAISE_PER_RUPEE;
}

export function formatTimeCell(instant: Date): string {
  return formatIndiaTime(instant, 'yyyy-MM-dd HH:mm');
}

/** Excel shows `+919876543210` as 9.19877E+11, and keeps `(+91) 9876543210` as text. */
export function formatPhoneCell(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return `(+${parsed.countryCallingCode}) ${parsed.nationalNumber}`;
}

async function* generateChunks<Row>(
  { columns, listBatch }: CsvExport<Row>,
  firstBatch: Row[],
): AsyncGenerator<string> {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([Object.keys(columns)], { ...CSV_OPTIONS, bom: true });

  const cellReaders = Object.values(columns);
  let rows = firstBatch;
  while (rows.length > 0) {
    const records = rows.map((row) =>
      cellReaders.map((readCell) => readCell(row)),
    );
    yield stringify(records, CSV_OPTIONS);
    rows = await listBatch(rows.at(-1));
  }
}

/** Streams batch by batch, so a slow download holds no database connection. */
export async function createCsvDownload<Row>(
  csvExport: CsvExport<Row>,
): Promise<FileDownload> {
  const { name, range, listBatch } = csvExport;
  // Read before the headers are sent, so that a failure gets an error response.
  const firstBatch = await listBatch();
  return {
    fileName: `pamposh-${name}-${range.startDate}-to-${range.endDate}.csv`,
    content: Readable.from(generateChunks(csvExport, firstBatch), {
      objectMode: false,
    }),
  };
}
