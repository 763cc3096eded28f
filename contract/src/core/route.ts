import type { AnyObjectSchema } from 'yup';
import type { Infer, Shape } from './shape';

export const ROLES = ['guardian', 'teacher', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const HEADERS = {
  membershipId: 'x-membership-id',
  previewGuardianId: 'x-preview-guardian-id',
  idempotencyKey: 'idempotency-key',
  serverTime: 'x-server-time',
  fileName: 'x-file-name',
} as const;

export interface RouteDefinition {
  /** GET runs in a read-only transaction. POST honours the Idempotency-Key header. */
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A parameter whose name ends in `Id` must be a UUID. */
  readonly path: string;
  readonly summary: string;
  /** 'user' requires a session. A role list also requires a membership with one of the roles. */
  readonly access: 'public' | 'user' | readonly Role[];
  readonly input?: AnyObjectSchema;
  /** Omitted for an empty response. */
  readonly output?: Shape<unknown> | 'file';
  /** Makes the request body raw bytes of at most this size; `input` moves to the query string. */
  readonly maxUploadBytes?: number;
  /** Admin writes are refused after the trial unless this is set. */
  readonly isAllowedAfterTrial?: boolean;
  /** Set on a POST that is safe to repeat, so that its response is not stored. */
  readonly isRepeatable?: boolean;
}

export interface FileContent {
  contentType: string;
  bytes: Uint8Array;
  /** When set, the response is an attachment. */
  fileName?: string;
}

type PathParamName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParamName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends RouteDefinition> = Record<PathParamName<Route['path']>, string>;

export type RouteInput<Route> = Route extends { input: Shape<infer Input> } ? Input : object;

export type RouteOutput<Route> = Route extends { output: 'file' }
  ? FileContent
  : Route extends { output: Shape<unknown> }
    ? Infer<Route['output']>
    : undefined;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

export function hasJsonBody(route: RouteDefinition): boolean {
  return (route.method === 'POST' || route.method === 'PUT') && route.maxUploadBytes === undefined;
}

export function listPathParams(route: RouteDefinition): string[] {
  return route.path
    .split('/')
    .filter((segment) => segment.startsWith(':'))
    .map((segment) => segment.slice(1));
}
