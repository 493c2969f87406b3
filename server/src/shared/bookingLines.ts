import { formatRupees } from './rupees.ts';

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

/** `2 travellers × ₹13,500`, `Extra bed`, `Gondola × 3`, or for a negative quantity `Less: Gondola`. */
export function formatLineLabel(line: BookingLine): string {
  const { kind, description, quantity, unitPricePaise } = line;
  if (quantity < 0)
    return `Less: ${formatLineLabel({ ...line, quantity: -quantity })}`;
  if (kind !== 'adult')
    return quantity === 1 ? description : `${description} × ${quantity}`;
  const price = formatRupees(unitPricePaise);
  return quantity === 1
    ? `1 traveller × ${price}`
    : `${quantity} travellers × ${price}`;
}
