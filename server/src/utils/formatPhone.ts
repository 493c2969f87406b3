import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** Formats an E.164 number for users: `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
