import { sumBy } from 'es-toolkit';

// State code, PAN, registration number within the state, "Z", check character.
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z]Z[\dA-Z]$/;
const RADIX = 36;

/** Checks the format and the Luhn mod 36 check character, not the registration. */
export function isValidGstin(gstin: string): boolean {
  if (!GSTIN_PATTERN.test(gstin)) return false;
  const checksum = sumBy([...gstin], (character, index) => {
    const product = parseInt(character, RADIX) * (index % 2 === 0 ? 1 : 2);
    return Math.floor(product / RADIX) + (product % RADIX);
  });
  return checksum % RADIX === 0;
}
