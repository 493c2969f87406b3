import { hash } from 'node:crypto';

// 96 bits of the digest.
const DIGEST_LENGTH = 16;

/** Weak, because one tag covers every `Content-Encoding` of `json`. */
export function calculateEntityTag(json: string): string {
  return `W/"${hash('sha1', json, 'base64url').slice(0, DIGEST_LENGTH)}"`;
}
