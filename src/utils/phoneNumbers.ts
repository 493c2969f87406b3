import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Formats an E.164 number for reading: `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function validateMobilePhone(text: string): true | string {
  return (
    parsePhoneNumberFromString(text, 'IN')?.isValid() ||
    'Enter a mobile number, such as 98765 43210.'
  );
}

export function buildWhatsAppUrl(phone: string, message = ''): string {
  return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`;
}
