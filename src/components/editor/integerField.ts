import { parseInteger } from '../../../server/src/shared/amounts';
import { isBlank } from '../../utils/text';

export { parseInteger };

/** Null for a blank field, and NaN for text that is not a whole number. */
export function parseOptionalInteger(text: string): number | null {
  return isBlank(text) ? null : parseInteger(text);
}

interface IntegerRule {
  min: number;
  max: number;
  message: string;
  isOptional?: boolean;
}

interface IntegerField {
  inputMode: 'numeric';
  rules: { validate: (text: string) => true | string };
}

/** The keyboard and the rule of a whole number: `<FormTextField {...seatsField} />`. */
export function createIntegerField({
  min,
  max,
  message,
  isOptional = false,
}: IntegerRule): IntegerField {
  return {
    inputMode: 'numeric',
    rules: {
      validate(text) {
        const value = parseOptionalInteger(text);
        const isValid =
          value === null ? isOptional : value >= min && value <= max;
        return isValid || message;
      },
    },
  };
}
