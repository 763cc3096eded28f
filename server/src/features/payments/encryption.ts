import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { SchoolScope } from '../../core/access/schoolScope';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Each school has its own key, so a ciphertext copied to another school does not decrypt. */
function deriveKey({ settings, school }: SchoolScope): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.secretKey, school.id, 'payment secrets', KEY_BYTES));
}

export function encryptText(scope: SchoolScope, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(scope), nonce, { authTagLength: TAG_BYTES });
  const ciphertext = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** Returns null if `encryptedText` was altered or was encrypted under another SECRET_KEY. */
export function decryptText(scope: SchoolScope, encryptedText: string): string | null {
  const bytes = Buffer.from(encryptedText, 'base64');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, deriveKey(scope), nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch {
    return null;
  }
}
