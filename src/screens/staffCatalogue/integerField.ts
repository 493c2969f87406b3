// Allows grouping and a unit, as in `3,888 m` or `15%`.
const INTEGER_PATTERN =
  /^(\d+|\d{1,3}(?:,\d{3})+)\s*(?:%|m|days?|seats?|years?)?$/i;

/** Null for a blank field, and NaN for text that is not a whole number. */
export function parseOptionalInteger(text: string): number | null {
  return text.trim() === '' ? null : parseInteger(text);
}

/** NaN for text that is not a whole number. */
export function parseInteger(text: string): number {
  return Number(INTEGER_PATTERN.exec(text.trim())?.[1]?.replaceAll(',', ''));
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
