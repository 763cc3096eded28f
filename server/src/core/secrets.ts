import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

// Excludes the look-alike characters 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
const CODE_LENGTH = 8;

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Generates a code for people to type: a join code, a school's public code or a transfer reference. */
export function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/** Computes an HMAC. `purpose` separates the uses of the one server secret. */
export function signText(secretKey: string, purpose: string, text: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${text}`).digest('base64url');
}

export function isEqualInConstantTime(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashToken(actual)), Buffer.from(hashToken(expected)));
}
