import { randomBytes, randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are confused when read aloud or typed.
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Matches the output of generateSecretToken, so that logs can redact it. */
export const SECRET_TOKEN_PATTERN = /[\w-]{43,}/g;

export function generateSecretToken(): string {
  return randomBytes(32).toString('base64url');
}

export function isSecretToken(text: string): boolean {
  return /^[\w-]{43}$/.test(text);
}

export function generateReadableCode(length: number): string {
  return Array.from({ length }, () =>
    READABLE_ALPHABET.charAt(randomInt(READABLE_ALPHABET.length)),
  ).join('');
}
