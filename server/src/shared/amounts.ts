import { normalizeTypedText } from './typedText.ts';

// Above this, a count of paise can exceed Number.MAX_SAFE_INTEGER.
const MAX_PAISE_DIGITS = 15;
const PAISE_EXPONENT = 2;

const CURRENCY = '₹|₨|rs\\.?|inr|rupees?|रु\\.?|रू\\.?|रुपये|रुपए|रुपया|روپے|روپیہ';

/** Each unit multiplies the number by 10 to the power of `exponent`. */
const UNITS = [
  {
    exponent: 3,
    names: ['k', 'thousand', 'hazar', 'hazaar', 'हज\u093Cार', 'हजार', 'ہزار'],
  },
  {
    exponent: 5,
    names: ['l', 'lakh', 'lakhs', 'lac', 'lacs', 'लाख', 'لاکھ'],
  },
  {
    exponent: 7,
    names: ['cr', 'crore', 'crores', 'करोड\u093C', 'کروڑ'],
  },
];

// The last group has three digits, so `20,5` and `500 50` are not read as one number.
const GROUPED_DIGITS = String.raw`\d{1,3}(?:(?:, ?| )\d{2,3})*(?:, ?| )\d{3}`;

const AMOUNT_PATTERN = new RegExp(
  [
    `^(?:${CURRENCY})?`,
    String.raw`(\d+|${GROUPED_DIGITS})(?:\.(\d*))?`,
    `(${UNITS.flatMap(({ names }) => names).join('|')})?`,
    `(?:${CURRENCY})?`,
    '(?:/ ?-)?',
    '(?:only)?$',
  ].join(' ?'),
);

// Allows a unit, as in `3,888 m` or `15%`.
const INTEGER_PATTERN = new RegExp(
  String.raw`^(\d+|${GROUPED_DIGITS}) ?(?:%|m|days?|seats?|years?|yrs?)?$`,
);

function normalizeNumberText(text: string): string {
  return (
    normalizeTypedText(text)
      .toLowerCase()
      // The Arabic thousands separator, comma and decimal separator.
      .replace(/[\u066C\u060C]/g, ',')
      .replace(/\u066B/g, '.')
  );
}

function removeGrouping(digits: string): string {
  return digits.replace(/\D/g, '');
}

/**
 * Reads `20,000`, `Rs. 20000.00`, `२००००`, `20k` or `1.5L` as paise. Returns undefined
 * for any other text, and for a fraction of a paisa.
 */
export function parseRupees(text: string): number | undefined {
  const [, integerDigits, fractionDigits = '', unitName = ''] =
    AMOUNT_PATTERN.exec(normalizeNumberText(text)) ?? [];
  if (!integerDigits) return undefined;

  const unit = UNITS.find(({ names }) => names.includes(unitName));
  const exponent = PAISE_EXPONENT + (unit?.exponent ?? 0);
  if (fractionDigits.length > exponent) return undefined;

  // Appending digits avoids the rounding error of a floating-point multiplication.
  const paiseDigits =
    removeGrouping(integerDigits) + fractionDigits.padEnd(exponent, '0');
  return paiseDigits.length > MAX_PAISE_DIGITS
    ? undefined
    : Number(paiseDigits);
}

/** NaN for text that is not a whole number. */
export function parseInteger(text: string): number {
  const [, digits] = INTEGER_PATTERN.exec(normalizeNumberText(text)) ?? [];
  return digits ? Number(removeGrouping(digits)) : NaN;
}
