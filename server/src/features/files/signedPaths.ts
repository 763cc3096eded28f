import { buildHttpRequest, MINUTE_MS } from '@attendance/contract';
import type { MemberScope } from '../../core/access/memberScope';
import { isEqualInConstantTime, signText } from '../../core/secrets';
import type { Services } from '../../core/services';

// Expiry is rounded up to this step, so a path lasts 5 to 10 minutes and is stable across refetches.
const EXPIRY_STEP_MS = 5 * MINUTE_MS;

interface FileGrant {
  fileId: string;
  membershipId: string;
  expiresAtMs: number;
}

function buildToken(secretKey: string, { fileId, membershipId, expiresAtMs }: FileGrant): string {
  const claims = `${fileId}.${membershipId}.${expiresAtMs}`;
  return `${claims}.${signText(secretKey, 'file', claims)}`;
}

/** Returns a path that serves the file without headers. The caller has checked the member's access. */
export function signFilePath({ member, now, settings }: MemberScope, fileId: string): string {
  const expiresAtMs = (Math.floor(now.getTime() / EXPIRY_STEP_MS) + 2) * EXPIRY_STEP_MS;
  const token = buildToken(settings.secretKey, { fileId, membershipId: member.id, expiresAtMs });
  return buildHttpRequest('downloadFile', { token }).url;
}

/** Returns undefined for an altered or expired token. */
export function verifyFileToken({ settings, clock }: Services, token: string): FileGrant | undefined {
  const [fileId = '', membershipId = '', expiryText] = token.split('.');
  const grant = { fileId, membershipId, expiresAtMs: Number(expiryText) };
  const isAuthentic = isEqualInConstantTime(token, buildToken(settings.secretKey, grant));
  return isAuthentic && grant.expiresAtMs > clock.now().getTime() ? grant : undefined;
}
