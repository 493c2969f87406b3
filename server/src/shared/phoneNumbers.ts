import { normalizeTypedText } from './typedText.ts';

const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

interface PhoneNumber {
  /** In E.164 format. */
  number: string;
  isValid: () => boolean;
  getType: () => string | undefined;
}

/**
 * `parsePhoneNumberFromString` of libphonenumber-js. Callers pass their own, because
 * the app bundles only the metadata of mobile numbers.
 */
type PhoneParser = (
  text: string,
  defaultCountry: 'IN',
) => PhoneNumber | undefined;

/** Returns a valid number of any type. A number without a prefix is Indian. */
export function parsePhone(
  text: string,
  parser: PhoneParser,
): PhoneNumber | undefined {
  const phoneNumber = parser(normalizeTypedText(text), 'IN');
  return phoneNumber?.isValid() ? phoneNumber : undefined;
}

export function parseMobilePhone(
  text: string,
  parser: PhoneParser,
): PhoneNumber | undefined {
  const phoneNumber = parsePhone(text, parser);
  return MOBILE_TYPES.includes(phoneNumber?.getType() ?? '')
    ? phoneNumber
    : undefined;
}

/** `phone` is in E.164 format. */
export function buildWhatsAppUrl(phone: string, message = ''): string {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`;
}
