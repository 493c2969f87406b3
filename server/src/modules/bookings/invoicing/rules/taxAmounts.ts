import { sumBy } from 'es-toolkit';

/** `totalPaise` is the sum of the others. */
export interface TaxAmounts {
  taxablePaise: number;
  cgstPaise: number;
  sgstPaise: number;
  igstPaise: number;
  totalPaise: number;
}

export interface TaxTerms {
  ratePercent: number;
  /** A state code. */
  placeOfSupply: string;
  isInterState: boolean;
}

/** Splits a price that includes GST. Each tax is rounded to the paisa, and the rest is taxable. */
export function splitTax(
  totalPaise: number,
  { ratePercent, isInterState }: TaxTerms,
): TaxAmounts {
  const exactTaxPaise = (totalPaise * ratePercent) / (100 + ratePercent);
  const igstPaise = isInterState ? Math.round(exactTaxPaise) : 0;
  const cgstPaise = isInterState ? 0 : Math.round(exactTaxPaise / 2);
  return {
    taxablePaise: totalPaise - igstPaise - 2 * cgstPaise,
    cgstPaise,
    sgstPaise: cgstPaise,
    igstPaise,
    totalPaise,
  };
}

/** Splits a part of `balance`. The last part takes what rounding left, so no tax remains. */
export function splitTaxOfPart(
  partPaise: number,
  balance: TaxAmounts,
  terms: TaxTerms,
): TaxAmounts {
  return partPaise === balance.totalPaise
    ? balance
    : splitTax(partPaise, terms);
}

/** The sum of `added`, less the sum of `subtracted`. */
export function sumTaxAmounts(
  added: TaxAmounts[],
  subtracted: TaxAmounts[] = [],
): TaxAmounts {
  const sumField = (name: keyof TaxAmounts): number =>
    sumBy(added, (amounts) => amounts[name]) -
    sumBy(subtracted, (amounts) => amounts[name]);
  return {
    taxablePaise: sumField('taxablePaise'),
    cgstPaise: sumField('cgstPaise'),
    sgstPaise: sumField('sgstPaise'),
    igstPaise: sumField('igstPaise'),
    totalPaise: sumField('totalPaise'),
  };
}

export function negateTaxAmounts(amounts: TaxAmounts): TaxAmounts {
  return sumTaxAmounts([], [amounts]);
}
