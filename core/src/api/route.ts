import type { z } from 'zod';

/** One HTTP route. The server's validation, the OpenAPI document and the app's client all read it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below /api, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: 'guest' | 'member' | 'operator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is multipart, with one part named `file` of at most this many bytes. */
  uploadLimit?: number;
  response: z.ZodType | 'file';
  /** Answers 201 and honours an Idempotency-Key header. */
  creates?: true;
  /** Gives the route a request limit of its own, as a multiple of the server's. */
  rateShare?: number;
}

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type Part = 'params' | 'query' | 'body';

/** The parts that a route declares, as a caller writes them. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** The same parts once they are validated. */
export type ValidInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type RouteOutput<R extends Route> = z.output<R['response']>;
