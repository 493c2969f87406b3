import { isStateCode } from './gstStates.ts';
import { normalizeTypedText } from './typedText.ts';

// State code, PAN, registration number within the state, "Z", check character.
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;
const RADIX = 36;

export function normalizeGstin(text: string): string {
  return normalizeTypedText(text).replace(/[\s-]/g, '').toUpperCase();
}

export function getGstinStateCode(gstin: string): string {
  return gstin.slice(0, 2);
}

/** Checks the format, the state and the Luhn mod 36 check character, not the registration. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin) || !isStateCode(getGstinStateCode(gstin)))
    return false;
  const checksum = [...gstin].reduce((sum, character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return sum + Math.floor(product / RADIX) + (product % RADIX);
  }, 0);
  return checksum % RADIX === 0;
}
