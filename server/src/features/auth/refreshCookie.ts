import type { SessionGrant } from '@attendance/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Settings } from '../../core/settings/settings';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';

const COOKIE_NAME = 'refresh_token';
const COOKIE_PATH = '/api/auth';

export function readRefreshCookie(request: FastifyRequest): string {
  return request.cookies[COOKIE_NAME] ?? '';
}

export function moveRefreshTokenToCookie(
  grant: SessionGrant,
  reply: FastifyReply,
  settings: Settings,
): SessionGrant {
  reply.setCookie(COOKIE_NAME, grant.refreshToken ?? '', {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: SESSION_IDLE_TIMEOUT_MS / 1000,
  });
  return { ...grant, refreshToken: null };
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH });
}
