import { DAY_MS, ID_TOKEN_DAY_COUNT, IMAGE_CONTENT_TYPES, type FileContent } from '@attendance/contract';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { requireFound } from '../../core/errors';
import type { Services } from '../../core/services';
import { verifyFileToken } from './signedPaths';

// The device's cache is what shows the ID card's photo offline.
const IMAGE_CACHE_CONTROL = `private, max-age=${(ID_TOKEN_DAY_COUNT * DAY_MS) / 1000}`;

// No script may run. The exceptions are what browsers' own PDF and image viewers need.
const VIEWER_POLICY = "default-src 'none'; img-src 'self'; object-src 'self'; style-src 'unsafe-inline'";

export async function downloadFile(
  services: Services,
  token: string,
  reply: FastifyReply,
): Promise<FileContent> {
  const { fileId, membershipId } = requireFound(verifyFileToken(services, token), 'File');
  const query = services.unscopedDb
    .selectFrom('files')
    .innerJoin('memberships', 'memberships.schoolId', 'files.schoolId')
    .select(['name', 'contentType', 'bytes'])
    .where('files.id', '=', fileId)
    .where('memberships.id', '=', membershipId)
    .where('memberships.endedAt', 'is', null);
  const { name, contentType, bytes } = requireFound(await query.executeTakeFirst(), 'File');
  reply.headers({
    'cache-control': IMAGE_CONTENT_TYPES.includes(contentType) ? IMAGE_CACHE_CONTROL : 'no-store',
    'content-disposition': createContentDisposition(name, { type: 'inline' }),
    'content-security-policy': `${VIEWER_POLICY}; frame-ancestors 'self' ${services.settings.appUrl}`,
  });
  return { contentType, bytes };
}
