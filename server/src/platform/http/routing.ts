import { errorReply, type Route } from '@kvadrat/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { transaction, type Context } from '../context';
import { forbidden, notSignedIn } from '../errors';
import { hashOf } from '../signing';
import { languageOf } from './failures';
import { commitOnce, earlierReply, type KeyedRequest } from './idempotency';
import { readInput, type Input } from './input';
import type { ApiRequest, Authenticate, Commit, FileReply, Handler, Viewer } from './request';

const successStatus = (route: Route): number => (route.creates ? 201 : 200);

function describe(route: Route): FastifySchema {
  const body = route.uploadLimit ? z.object({ file: z.file() }) : route.body;
  return {
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === 'guest' ? [] : [{ bearer: [] }],
    ...(route.uploadLimit && { consumes: ['multipart/form-data'] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body }),
    response: {
      [successStatus(route)]: route.response === 'file' ? z.file() : route.response,
      '4xx': errorReply,
    },
  };
}

async function admit(
  ctx: Context,
  route: Route,
  request: FastifyRequest,
  authenticate: Authenticate,
): Promise<Viewer | null> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = token ? await authenticate(ctx, token) : null;
  if (route.access === 'guest') return viewer;
  if (!viewer) throw notSignedIn();
  if (route.access === 'operator' && !viewer.isOperator) throw forbidden();
  return viewer;
}

function keyedRequest(
  request: FastifyRequest,
  viewer: Viewer | null,
  { body, upload }: Input,
): KeyedRequest | null {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || !key) return null;
  return {
    viewer_id: viewer?.id ?? 'guest',
    key: hashOf(key),
    request_hash: hashOf(JSON.stringify([request.url, body, upload && hashOf(upload.bytes)])),
  };
}

function sendFile(
  reply: FastifyReply,
  { bytes, type, cache = 'no-store', downloadAs }: FileReply,
): FastifyReply {
  if (downloadAs)
    reply.header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(downloadAs)}`,
    );
  return reply.type(type).header('cache-control', cache).send(bytes);
}

/** Serves one route of the contract: checks access, validates, then calls the feature. */
export function addRoute<R extends Route>(
  http: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate,
  route: R,
  handler: Handler<R>,
): void {
  const ownLimit = route.rateShare && {
    max: Math.ceil(ctx.settings.rateLimit * route.rateShare),
    timeWindow: 60_000,
  };
  http.route({
    method: route.method,
    url: `/api${route.path}`,
    schema: describe(route),
    config: ownLimit ? { rateLimit: ownLimit } : {},
    async handler(request, reply) {
      const language = languageOf(request);
      const viewer = await admit(ctx, route, request, authenticate);
      const input = await readInput(route, request, language);

      const keyed = route.creates ? keyedRequest(request, viewer, input) : null;
      const commit: Commit<unknown> = (work) =>
        keyed ? commitOnce(ctx, keyed, work) : transaction(ctx, work);
      const result =
        (keyed && (await earlierReply(ctx, keyed))) ??
        (await handler({
          ...input,
          ctx,
          language,
          viewer,
          commit,
          address: request.ip,
        } as unknown as ApiRequest<R>));

      if (route.response === 'file') return sendFile(reply, result as FileReply);
      return reply.status(successStatus(route)).header('cache-control', 'no-store').send(result);
    },
  });
}
