import { z } from 'zod';

import { defineRoute } from './route';

export const getHealth = defineRoute({
  method: 'GET',
  path: '/health',
  summary: 'Answers once the database does',
  access: 'guest',
  response: z.object({ status: z.literal('ok') }),
});

export const getServiceInfo = defineRoute({
  method: 'GET',
  path: '/service',
  summary: 'What the app needs to know about this server',
  access: 'guest',
  response: z.object({
    demo: z.boolean(),
    public_url: z.string().nullable(),
    map_tiles: z.object({ url: z.string(), credit: z.string() }).nullable(),
  }),
});
