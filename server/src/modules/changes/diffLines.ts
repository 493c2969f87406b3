import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { buildLine, type BookingLine } from '../../shared/bookingLines.ts';
import { sumAmounts } from '../../shared/rupees.ts';

/** A deal or a season is one amount for the party, and has no unit. */
function isLumpSum({ kind }: BookingLine): boolean {
  return kind === 'deal' || kind === 'season';
}

function getLineKey(line: BookingLine): string {
  return JSON.stringify([
    line.kind,
    line.description,
    isLumpSum(line) || line.unitPricePaise,
  ]);
}

/**
 * The lines that turn `oldLines` into `newLines`. Those with a negative quantity take back an
 * old line, and come first.
 */
export function diffLines(
  oldLines: BookingLine[],
  newLines: BookingLine[],
): BookingLine[] {
  const reversals = oldLines.map((line) =>
    buildLine(line.kind, line.description, line.unitPricePaise, -line.quantity),
  );
  const groups = Object.values(
    groupBy([...newLines, ...reversals], getLineKey),
  );
  const differences = groups.flatMap((lines) => {
    const [line] = lines;
    if (!line) return [];
    const { kind, description, unitPricePaise } = line;
    if (isLumpSum(line)) {
      const amountPaise = sumAmounts(lines);
      return amountPaise === 0 ? [] : buildLine(kind, description, amountPaise);
    }
    const quantity = sumBy(lines, (item) => item.quantity);
    return quantity === 0
      ? []
      : buildLine(kind, description, unitPricePaise, quantity);
  });
  return sortBy(differences, [({ quantity }) => Math.sign(quantity)]);
}
