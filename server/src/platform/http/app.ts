import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';

import manifest from '../../../../package.json';
import type { Context } from '../context';
import { notFound, tooOften } from '../errors';
import type { Feature } from '../feature';
import type { Settings } from '../settings';
import { sendFailure } from './failures';
import type { Api, Authenticate } from './request';
import { addRoute } from './routing';
import { serveWebApp } from './web-app';

function securityHeaders({ MAP_TILES_URL, PUBLIC_URL }: Settings): Parameters<typeof helmet>[1] {
  const ownFiles = ["'self'", 'data:', 'blob:'];
  const isSecure = PUBLIC_URL?.startsWith('https:') ?? false;
  return {
    strictTransportSecurity: isSecure,
    // Link previews and development builds load pictures from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: MAP_TILES_URL ? [...ownFiles, new URL(MAP_TILES_URL).origin] : ownFiles,
        mediaSrc: ownFiles,
        connectSrc: [...ownFiles, 'https://*.bugsnag.com'],
        upgradeInsecureRequests: isSecure ? [] : null,
      },
    },
  };
}

export async function createHttpServer(
  ctx: Context,
  {
    features,
    authenticate,
    webRoot,
  }: { features: Feature[]; authenticate: Authenticate; webRoot?: string },
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    trustProxy: ctx.settings.TRUSTED_PROXIES ?? false,
    bodyLimit: 256 * 1024,
    frameworkErrors: sendFailure,
  });
  // Routes validate their own input, after the access check and in the caller's language.
  http.setValidatorCompiler(() => () => true);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(sendFailure);
  http.setNotFoundHandler(() => Promise.reject(notFound()));

  // Many clients label every request as JSON, also one without a body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );

  await http.register(helmet, securityHeaders(ctx.settings));
  await http.register(rateLimit, {
    max: ctx.settings.rateLimit,
    timeWindow: 60_000,
    errorResponseBuilder: () => tooOften(),
  });
  await http.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  await http.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 10_000 } });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kvadrat', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });
  http.get('/api/openapi.json', { schema: { hide: true } }, () => http.swagger());

  const api: Api = {
    handle: (route, handler) => addRoute(http, ctx, authenticate, route, handler),
    handleEvent: (event, handler) => ctx.sockets.on(event, handler),
    previewLink: webRoot ? await serveWebApp(http, ctx, webRoot) : () => undefined,
  };
  for (const feature of features) feature.routes?.(api);
  http.addHook('preClose', ctx.sockets.listen(http.server, ctx, authenticate));
  return http;
}
