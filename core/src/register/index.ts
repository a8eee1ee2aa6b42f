import { z } from 'zod';

import { defineRoute, id, idParams } from '../api';

export const REGISTER_MOST_BYTES = 200 * 1024 * 1024;

export const importReport = z.object({
  imported: z.number(),
  unchanged: z.number(),
  excluded: z.array(
    z.object({ row: z.number(), source_ref: z.string().nullable(), reason: z.string() }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;

export const startRegisterImport = defineRoute({
  method: 'POST',
  path: '/admin/registry-imports',
  summary: 'Import a file of register sales',
  access: 'operator',
  creates: true,
  uploadLimit: REGISTER_MOST_BYTES,
  response: z.object({ id }),
});

export const getRegisterImport = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports/:id',
  summary: 'How an import stands; once it is done, valuations use it',
  access: 'operator',
  params: idParams,
  response: importReport.extend({ id, status: z.enum(['running', 'done', 'failed']) }),
});
