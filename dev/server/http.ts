import type { ErrorBody, User } from '@/services/api/types';

export interface RouteRequest<Body = unknown> {
  /** Parsed JSON, or the FormData of an upload. */
  body: Body;
  /** The values of the pattern's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
}

/** Returns the response body, or nothing for a 204. Throws an HttpError to refuse the request. */
export type RouteHandler<Body> = (request: RouteRequest<Body> & { user: User }) => unknown;
export type PublicRouteHandler<Body> = (request: RouteRequest<Body>) => unknown;

/** `pattern` is a method and a path, such as `GET /estimates/:id`. The latest match is used. */
export interface Router {
  addRoute: <Body>(pattern: string, handler: RouteHandler<Body>) => void;
  addPublicRoute: <Body>(pattern: string, handler: PublicRouteHandler<Body>) => void;
}

export class HttpError extends Error {
  readonly body: ErrorBody;

  constructor(statusCode: number, code: string, fields?: ErrorBody['fields']) {
    super(`Request refused: statusCode=${statusCode}, code=${code}`);
    this.body = { statusCode, code, message: this.message, correlationId: 'in-memory', fields };
  }
}

/** Returns the values of the `:name` segments, or null when `route` does not match `pattern`. */
export function matchRoute(pattern: string, route: string): Record<string, string> | null {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(route);
  return match && { ...match.groups };
}
