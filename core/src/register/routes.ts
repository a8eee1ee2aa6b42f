import { z } from 'zod';

import { defineRoute, done, id, idParams, pageOf, pageQuery, text } from '../api';
import { SALE_FIELDS } from './fields';
import { exclusion, importPreview, importSummary, reviewedExclusion } from './report';

export const REGISTER_MOST_BYTES = 200 * 1024 * 1024;

export const previewRegisterImport = defineRoute({
  method: 'POST',
  path: '/admin/registry-previews',
  summary: 'How a file of sales would be read; nothing is stored',
  access: 'operator',
  uploadLimit: REGISTER_MOST_BYTES,
  response: importPreview,
});

export const mapRegisterColumn = defineRoute({
  method: 'PUT',
  path: '/admin/registry-columns',
  summary: 'Remember what a header means; a null field leaves its column unread',
  access: 'operator',
  body: z.object({ header: text(200).min(1), field: z.enum([...SALE_FIELDS.keys()]).nullable() }),
  response: done,
});

export const mapRegisterPlace = defineRoute({
  method: 'PUT',
  path: '/admin/registry-places',
  summary: 'Remember which place an unknown name means',
  access: 'operator',
  body: z.object({ name: text(500).min(1), location_id: id }),
  response: done,
});

export const startRegisterImport = defineRoute({
  method: 'POST',
  path: '/admin/registry-imports',
  summary: 'Import a file of register sales',
  access: 'operator',
  creates: true,
  uploadLimit: REGISTER_MOST_BYTES,
  response: z.object({ id }),
});

export const listRegisterImports = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports',
  summary: 'Imports, newest first',
  access: 'operator',
  query: pageQuery,
  response: pageOf(importSummary),
});

export const getRegisterImport = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports/:id',
  summary: 'How an import stands, with its report; once it is done, valuations use it',
  access: 'operator',
  params: idParams,
  response: importSummary.extend({ excluded: z.array(exclusion) }),
});

export const getRegisterImportSummary = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports/:id/summary',
  summary: 'How an import stands, without its excluded rows',
  access: 'operator',
  params: idParams,
  response: importSummary,
});

export const listRegisterExclusions = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports/:id/excluded',
  summary: 'The rows that an import kept out of valuations',
  access: 'operator',
  params: idParams,
  query: pageQuery,
  response: pageOf(reviewedExclusion),
});

export const downloadRegisterReport = defineRoute({
  method: 'GET',
  path: '/admin/registry-imports/:id/report.csv',
  summary: 'The excluded rows as a spreadsheet',
  access: 'operator',
  params: idParams,
  response: 'file',
});

export const undoRegisterImport = defineRoute({
  method: 'POST',
  path: '/admin/registry-imports/:id/undo',
  summary: 'Take back the sales that an import added, and restore those it corrected',
  access: 'operator',
  params: idParams,
  response: done,
});

export const overruleExclusion = defineRoute({
  method: 'PATCH',
  path: '/admin/registry-sales/:id',
  summary: 'Let valuations use an excluded sale, or exclude it again',
  access: 'operator',
  params: idParams,
  body: z.object({ is_overruled: z.boolean() }),
  response: done,
});
