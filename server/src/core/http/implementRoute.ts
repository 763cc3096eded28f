import type { FileContent, Role, RouteDefinition, RouteOutput } from '@attendance/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { authenticateUser, readCredentials, type AuthenticatedUser } from '../access/credentials';
import { runAsMember, type MemberScope } from '../access/memberScope';
import { retryOnDeadlock } from '../db/retryOnDeadlock';
import { runInTransaction, type UnscopedTransaction } from '../db/runInTransaction';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { runIdempotently } from './idempotency';
import { parseRequest, type ParsedRequest } from './parseRequest';

export interface RouteImplementation {
  route: RouteDefinition;
  execute: (services: Services, request: FastifyRequest, reply: FastifyReply) => Promise<unknown>;
}

/** A response value before serialization, which turns each Date into an ISO string. */
export type Serializable<Value> = Value extends FileContent
  ? Value
  : Value extends object
    ? { [Key in keyof Value]: Serializable<Value[Key]> }
    : string extends Value
      ? string | Date
      : Value;

type HandlerResult<Route> = Route extends { output: unknown }
  ? Promise<Serializable<RouteOutput<Route>>>
  : Promise<void>;

type MemberRoute = RouteDefinition & { access: readonly Role[] };
type MemberContext<Route extends RouteDefinition> = MemberScope & ParsedRequest<Route>;

type UserContext<Route extends RouteDefinition> = UserScope &
  ParsedRequest<Route> & { user: AuthenticatedUser };

export interface UserScope extends UnscopedTransaction {
  user: { id: string };
}

interface MemberHandlers<Route extends RouteDefinition, Subject, Result> {
  /** Loads the object that the request names, or throws 404 if the member cannot access it. */
  authorize: (context: MemberContext<Route>) => Subject | Promise<Subject>;
  handle: (context: MemberContext<Route>, subject: Subject) => Result;
}

function assertPreviewIsReadOnly({ method }: RouteDefinition, isPreview: boolean): void {
  if (isPreview && method !== 'GET') {
    throw new ApiError('preview_read_only', `Method ${method} is not allowed in a preview`);
  }
}

function assertRouteAllowed(route: MemberRoute, { member, school }: MemberScope): void {
  const isWrite = route.method !== 'GET';
  assertPreviewIsReadOnly(route, member.isPreview);
  if (!route.access.includes(member.role)) {
    throw new ApiError('forbidden', `Role ${member.role} cannot call this route`);
  }
  if (isWrite && member.role === 'admin' && school.isTrialExpired && !route.isAllowedAfterTrial) {
    throw new ApiError('trial_expired', 'Admin writes are disabled because the trial has expired');
  }
}

/** Checks access from the headers alone, so that a refused upload is never buffered. */
export async function authorizeUpload(
  services: Services,
  route: RouteDefinition,
  request: FastifyRequest,
): Promise<void> {
  const { access } = route;
  if (typeof access !== 'string') {
    await runAsMember(services, readCredentials(request), { isReadOnly: true }, async (scope) =>
      assertRouteAllowed({ ...route, access }, scope),
    );
  }
}

function executeMemberRoute<Route extends MemberRoute, Subject, Result>(
  route: Route,
  { authorize, handle }: MemberHandlers<Route, Subject, Promise<Result>>,
  ...[services, request, reply]: Parameters<RouteImplementation['execute']>
): Promise<Result> {
  return retryOnDeadlock(() =>
    runAsMember(services, readCredentials(request), { isReadOnly: route.method === 'GET' }, (scope) => {
      assertRouteAllowed(route, scope);
      const context = Object.assign(parseRequest(route, request, reply), scope);
      return runIdempotently(route, scope.member.userId, context, async () =>
        handle(context, await authorize(context)),
      );
    }),
  );
}

/** Implements a route for school members. Both handlers run in one scoped transaction. */
export function implementMemberRoute<Route extends MemberRoute, Subject>(
  route: Route,
  handlers: MemberHandlers<NoInfer<Route>, Subject, HandlerResult<NoInfer<Route>>>,
): RouteImplementation {
  return {
    route,
    execute: (...call) => executeMemberRoute<Route, Subject, unknown>(route, handlers, ...call),
  };
}

/**
 * Implements a member route with slow work, such as a call to an operator, that must not hold a
 * connection. `afterCommit` gets the JSON-compatible result of `handle` and also runs on a repeat.
 */
export function implementTwoPhaseRoute<Route extends MemberRoute, Subject, Committed>(
  route: Route,
  handlers: MemberHandlers<NoInfer<Route>, Subject, Promise<Committed>> & {
    afterCommit: (
      committed: Committed,
      services: Services,
      request: FastifyRequest,
    ) => HandlerResult<NoInfer<Route>>;
  },
): RouteImplementation {
  return {
    route,
    execute: async (services, request, reply) => {
      const committed = await executeMemberRoute(route, handlers, services, request, reply);
      return handlers.afterCommit(committed, services, request);
    },
  };
}

/** Implements a route for a signed-in user outside any school. */
export function implementUserRoute<Route extends RouteDefinition & { access: 'user' }>(
  route: Route,
  handle: (context: UserContext<NoInfer<Route>>) => HandlerResult<NoInfer<Route>>,
): RouteImplementation {
  return {
    route,
    execute: async (services, request, reply) => {
      const { accessToken, previewGuardianId } = readCredentials(request);
      const user = await authenticateUser(services.unscopedDb, accessToken, services.clock.now());
      assertPreviewIsReadOnly(route, previewGuardianId !== null);
      const parsedRequest = parseRequest(route, request, reply);
      return runInTransaction(services, (transaction) => {
        const context = { ...parsedRequest, ...transaction, user };
        return runIdempotently<unknown>(route, user.id, { ...context, db: transaction.unscopedDb }, () =>
          handle(context),
        );
      });
    },
  };
}

/** Implements a route without authentication. The handler opens its own transactions. */
export function implementPublicRoute<Route extends RouteDefinition & { access: 'public' }>(
  route: Route,
  handle: (context: ParsedRequest<NoInfer<Route>>, services: Services) => HandlerResult<NoInfer<Route>>,
): RouteImplementation {
  return {
    route,
    execute: (services, request, reply) => handle(parseRequest(route, request, reply), services),
  };
}
