import { parseRupees } from '../../server/src/shared/amounts';

export { parseRupees };

export { formatAmount, formatRupees } from '../../server/src/shared/rupees';

export function validateRupees(text: string): true | string {
  return (
    parseRupees(text) !== undefined ||
    'Enter an amount in rupees, such as 20,000.'
  );
}
