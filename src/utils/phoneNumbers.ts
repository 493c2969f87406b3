import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import {
  MOBILE_PHONE_MESSAGE,
  parseMobilePhone,
} from '../../server/src/shared/phoneNumbers';

/** Formats an E.164 number for reading: `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function validateMobilePhone(text: string): true | string {
  return (
    parseMobilePhone(text, parsePhoneNumberFromString) !== undefined ||
    MOBILE_PHONE_MESSAGE
  );
}

export function buildWhatsAppUrl(phone: string, message = ''): string {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`;
}
