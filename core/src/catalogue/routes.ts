import { z } from 'zod';

import { defineRoute, pageOf } from '../api';
import { deal, propertyType } from './kinds';

export const listAttributes = defineRoute({
  method: 'GET',
  path: '/attributes',
  summary: 'The catalogue of property facts',
  access: 'guest',
  response: pageOf(
    z.object({
      key: z.string(),
      kind: z.enum(['number', 'boolean', 'choice', 'date']),
      label: z.string(),
      group: z.string(),
      types: z.array(propertyType),
      deals: z.array(deal),
      filter: z.boolean(),
      factor: z.boolean(),
      min: z.number().optional(),
      max: z.number().optional(),
      step: z.number().optional(),
      values: z.array(z.string()).optional(),
    }),
  ),
});
