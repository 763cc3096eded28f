import { hasJsonBody, listPathParams } from './core/route';
import type { RouteDefinition, RouteInput, RouteOutput, RouteParams } from './core/route';
import { routes, type RouteName } from './routes';

type OptionalKey<Input> = {
  [Key in keyof Input]-?: Key extends 'offset' ? Key : null extends Input[Key] ? Key : never;
}[keyof Input];

type WithOptionalKeys<Input> = Omit<Input, OptionalKey<Input>> & Partial<Pick<Input, OptionalKey<Input>>>;

/** The path parameters and the input of a route, in one object. */
export type ApiArgs<Name extends RouteName> = RouteParams<(typeof routes)[Name]> &
  WithOptionalKeys<RouteInput<(typeof routes)[Name]>>;

export type ApiResult<Name extends RouteName> = RouteOutput<(typeof routes)[Name]>;

interface HttpRequest {
  method: RouteDefinition['method'];
  url: string;
  jsonBody?: string;
}

export function buildHttpRequest(name: RouteName, args: object): HttpRequest {
  const route: RouteDefinition = routes[name];
  const values = args as Record<string, unknown>;
  const paramNames = listPathParams(route);
  const path = route.path.replace(/:(\w+)/g, (_match, key: string) =>
    encodeURIComponent(String(values[key])),
  );
  const inputEntries = Object.entries(values).filter(([key]) => !paramNames.includes(key));
  if (hasJsonBody(route)) {
    return { method: route.method, url: path, jsonBody: JSON.stringify(Object.fromEntries(inputEntries)) };
  }
  const query = inputEntries
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method: route.method, url: query ? `${path}?${query}` : path };
}
