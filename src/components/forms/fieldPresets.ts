import { MAX_NAME_LENGTH } from '../../../server/src/shared/personNames';
import { validateRupees } from '../../utils/money';
import { validateMobilePhone } from '../../utils/phoneNumbers';
import { validateName } from '../../utils/text';

// The keyboard and the rule of each kind of input: <FormTextField {...nameField} />.

export const nameField = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_NAME_LENGTH,
  rules: { validate: validateName },
} as const;

export const mobilePhoneField = {
  inputMode: 'tel',
  placeholder: '98765 43210',
  rules: { validate: validateMobilePhone },
} as const;

export const rupeeField = {
  inputMode: 'decimal',
  prefix: '₹',
  rules: { validate: validateRupees },
} as const;
