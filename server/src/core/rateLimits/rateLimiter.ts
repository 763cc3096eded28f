import { routes, type RouteDefinition, type RouteName } from '@attendance/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import type { RouteImplementation } from '../http/implementRoute';
import { defineSweep } from '../jobs/job';
import { signText } from '../secrets';
import type { Services } from '../services';
import { RATE_LIMIT_RULES, type RateLimitRule } from './rules';

/** An IPv6 subscriber controls a whole /64, so that counts as one client. */
function getNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    return ip;
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function buildKey(rule: RateLimitRule, request: FastifyRequest, secretKey: string): string {
  const email = (request.body as { email?: unknown } | null | undefined)?.email;
  const parts = {
    network: getNetwork(request.ip),
    email: typeof email === 'string' ? email.trim().toLowerCase() : '',
  };
  return signText(secretKey, 'rateLimit', rule.key.map((part) => parts[part]).join(' '));
}

function createLimiter({ pool }: Services, rule: RateLimitRule): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rule.name,
    points: rule.maxCount,
    duration: rule.windowMs / 1000,
  });
}

async function consumePoint(limiter: RateLimiterPostgres, key: string, reply: FastifyReply): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    reply.header('retry-after', Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError('rate_limited', `Rate limit ${limiter.keyPrefix} exceeded`);
  }
}

/** Wraps a route in its limits. Counters live in PostgreSQL, so all processes share them. */
export function applyRateLimits(
  services: Services,
  { route, execute }: RouteImplementation,
): RouteImplementation {
  const rules = Object.entries(RATE_LIMIT_RULES).find(
    ([name]) => (routes[name as RouteName] as RouteDefinition) === route,
  )?.[1];
  if (!rules) {
    return { route, execute };
  }
  const limits = rules.map((rule) => ({ rule, limiter: createLimiter(services, rule) }));
  return {
    route,
    async execute(_services, request, reply): Promise<unknown> {
      const counters = limits.map((limit) => ({
        ...limit,
        key: buildKey(limit.rule, request, services.settings.secretKey),
      }));
      // Counting first and refunding on success keeps parallel guesses within the limit.
      for (const { limiter, key } of counters) {
        await consumePoint(limiter, key, reply);
      }
      const result = await execute(services, request, reply);
      for (const { limiter, key } of counters.filter(({ rule }) => rule.countsFailuresOnly)) {
        await limiter.reward(key);
      }
      return result;
    },
  };
}

export const deleteExpiredRateLimitsSweep = defineSweep(
  'deleteExpiredRateLimits',
  async ({ unscopedDb, clock }) => {
    await unscopedDb.deleteFrom('rateLimits').where('expire', '<', clock.now().getTime()).execute();
  },
);
