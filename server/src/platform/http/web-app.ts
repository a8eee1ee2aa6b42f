import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { Context } from '../context';
import { notFound } from '../errors';
import type { Api, LinkPreview } from './request';

function withPreview(
  page: string,
  { title, description, image }: LinkPreview,
  origin: string,
): string {
  const properties = { title, description, ...(image && { image: new URL(image, origin).href }) };
  const tags = Object.entries(properties).map(
    ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`,
  );
  const head = `<title>${escapeHtml(title)}</title>${tags.join('')}<meta name="twitter:card" content="summary_large_image">`;
  return page.replace(/<title>.*?<\/title>/, () => head);
}

/** Serves the web build, with its one page for every address that the app routes itself. */
export async function serveWebApp(
  http: FastifyInstance,
  ctx: Context,
  root: string,
): Promise<Api['previewLink']> {
  const page = await readFile(join(root, 'index.html'), 'utf8');
  const sendPage = (reply: FastifyReply, html: string): FastifyReply =>
    reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(html);

  await http.register(async (files) => {
    files.addHook('onRoute', (route) => {
      route.config = { ...route.config, rateLimit: false };
    });
    // These files carry a hash of their content in their names.
    for (const folder of ['_expo', 'assets']) {
      await files.register(fastifyStatic, {
        root: join(root, folder),
        prefix: `/${folder}/`,
        decorateReply: false,
        preCompressed: true,
        immutable: true,
        maxAge: '1y',
      });
    }
    const icon = await readFile(join(root, 'favicon.ico'));
    files.get('/favicon.ico', { schema: { hide: true } }, (_request, reply) =>
      reply.type('image/x-icon').send(icon),
    );
    files.get('/*', { schema: { hide: true } }, (request, reply) => {
      if (request.url.startsWith('/api/')) throw notFound();
      return sendPage(reply, page);
    });
  });

  return (path, describe) => {
    http.get<{ Params: Record<string, string> }>(
      path,
      { schema: { hide: true } },
      async (request, reply) => {
        const preview = await describe(ctx, request.params);
        const origin = ctx.settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
        return sendPage(
          reply,
          preview && URL.canParse(origin) ? withPreview(page, preview, origin) : page,
        );
      },
    );
  };
}
