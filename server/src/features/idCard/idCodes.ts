import { ApiError } from '../../core/errors';
import { isEqualInConstantTime, signText } from '../../core/secrets';

const CODE_PREFIX = 'ID1';
// 132 bits. A shorter text makes a coarser QR code, which scans more easily.
const SIGNATURE_LENGTH = 22;

interface IdClaims {
  membershipId: string;
  date: string;
  passwordRevision: number;
}

export function buildIdCode(secretKey: string, { membershipId, date, passwordRevision }: IdClaims): string {
  const claims = `${CODE_PREFIX}.${membershipId}.${date}.${passwordRevision}`;
  return `${claims}.${signText(secretKey, 'idCard', claims).slice(0, SIGNATURE_LENGTH)}`;
}

export function verifyIdCode(secretKey: string, code: string): IdClaims {
  const [prefix, membershipId = '', date = '', revisionText] = code.split('.');
  const claims = { membershipId, date, passwordRevision: Number(revisionText) };
  if (prefix !== CODE_PREFIX) {
    throw new ApiError('id_code_unrecognised', `code must start with ${CODE_PREFIX}`);
  }
  if (!isEqualInConstantTime(code, buildIdCode(secretKey, claims))) {
    throw new ApiError('id_code_altered', 'The signature of code is invalid');
  }
  return claims;
}
