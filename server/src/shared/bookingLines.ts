import { formatRupees } from './rupees.ts';
import type { Locale } from './locales.ts';

export const LINE_KINDS = [
  'adult',
  'extra_bed',
  'single_supplement',
  'child_without_bed',
  'free_child',
  'deal',
  'season',
  'add_on',
  'agreed_price',
  'discount',
  'charge',
  'credit',
  'cancellation_fee',
] as const;

export interface BookingLine {
  kind: (typeof LINE_KINDS)[number];
  description: string;
  quantity: number;
  unitPricePaise: number;
  amountPaise: number;
  /** Set on a line that was added after the sale. */
  reason?: string;
}

export function buildLine(
  kind: BookingLine['kind'],
  description: string,
  unitPricePaise: number,
  quantity = 1,
): BookingLine {
  return {
    kind,
    description,
    quantity,
    unitPricePaise,
    amountPaise: quantity * unitPricePaise,
  };
}

/** By the description that the server stores. What staff typed is shown as typed. */
const HINDI_DESCRIPTIONS = new Map([
  ['Extra bed', 'एक्स्ट्रा बेड'],
  ['Single room', 'सिंगल कमरा'],
  ['Child, no bed', 'बच्चा, बिना बेड'],
  ['Young child', 'छोटा बच्चा'],
  ['Flash deal', 'फ़्लैश डील'],
  ['Agreed price', 'तय कीमत'],
  ['Discount', 'छूट'],
  ['Kept from the refund', 'रिफ़ंड में से कटौती'],
  ['Added in the app', 'ऐप में जोड़ा गया'],
]);

/** For a line's `description` or `reason`. */
export function translateLineText(text: string, locale: Locale): string {
  if (locale === 'en') return text;
  return (
    HINDI_DESCRIPTIONS.get(text) ??
    text.replace(/^Cancellation fee(?=, \d+%$)/, 'रद्द करने का शुल्क')
  );
}

const LINE_TEXT = {
  en: {
    removed: (label: string) => `Less: ${label}`,
    travellers: (count: number) =>
      count === 1 ? '1 traveller' : `${count} travellers`,
  },
  hi: {
    removed: (label: string) => `घटाया: ${label}`,
    travellers: (count: number) => `${count} यात्री`,
  },
};

/** `2 travellers × ₹13,500`, `Extra bed`, `Gondola × 3`, or for a negative quantity `Less: Gondola`. */
export function formatLineLabel(
  line: BookingLine,
  locale: Locale = 'en',
): string {
  const { kind, quantity, unitPricePaise } = line;
  const description = translateLineText(line.description, locale);
  const text = LINE_TEXT[locale];
  if (quantity < 0)
    return text.removed(
      formatLineLabel({ ...line, quantity: -quantity }, locale),
    );
  if (kind !== 'adult')
    return quantity === 1 ? description : `${description} × ${quantity}`;
  return `${text.travellers(quantity)} × ${formatRupees(unitPricePaise)}`;
}
