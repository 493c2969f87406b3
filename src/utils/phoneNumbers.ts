import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { parseMobilePhone } from '../../server/src/shared/phoneNumbers';
import { t } from '../i18n/i18n';

/** Formats an E.164 number for reading: `+91 98765 43210`. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Shows a number as the server will read it. */
export function formatTypedPhone(text: string): string {
  const phone = parseMobilePhone(text, parsePhoneNumberFromString);
  return phone ? formatPhone(phone.number) : text;
}

export function validateMobilePhone(text: string): true | string {
  return (
    parseMobilePhone(text, parsePhoneNumberFromString) !== undefined ||
    t('common.phoneInvalid')
  );
}
