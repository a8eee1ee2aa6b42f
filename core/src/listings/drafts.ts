import { z } from 'zod';

import { defineRoute, done, id, idParams, moment, pageOf, pageQuery, text } from '../api';
import { mediaUrl } from '../media';
import { DESCRIPTION_MOST, listingFields } from './fields';
import { MOST_PHOTOS } from './photos';

const MOST_KEYS = 200;
const looseValue = z.union([z.number(), z.boolean(), text(200)]).nullish();
const looseRecord = z
  .record(text(60), looseValue)
  .refine((record) => Object.keys(record).length <= MOST_KEYS);

/** A listing's fields while they are being typed: any may be missing or out of range. */
export const draftFields = listingFields
  .extend({
    area_m2: z.number(),
    rooms: looseValue,
    floor: looseValue,
    attrs: looseRecord,
    photos: z.array(mediaUrl).max(MOST_PHOTOS),
    title: text(DESCRIPTION_MOST),
    description: text(4 * DESCRIPTION_MOST),
    price_bam: z.number(),
    /** The form's own notes, such as the step reached. The server only keeps them. */
    form: looseRecord,
  })
  .partial();
export type DraftFields = z.infer<typeof draftFields>;

export const draft = draftFields.extend({
  id,
  status: z.literal('draft'),
  photos: z.array(z.string()),
  edited_at: moment,
});
export type Draft = z.infer<typeof draft>;

/** The `edited_at` of a change: later than the last one, even on a device whose clock is behind. */
export function nextEditedAt(previous?: string, now = new Date()): string {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

export const saveDraft = defineRoute({
  method: 'PUT',
  path: '/drafts/:id',
  summary: 'Save a draft under an id that the client made. Answers with the later-edited copy',
  access: 'member',
  params: idParams,
  body: draftFields.extend({ edited_at: moment }),
  response: draft,
});

export const listDrafts = defineRoute({
  method: 'GET',
  path: '/drafts',
  summary: 'Your drafts, last edited first',
  access: 'member',
  query: pageQuery,
  response: pageOf(draft),
});

export const getDraft = defineRoute({
  method: 'GET',
  path: '/drafts/:id',
  summary: 'One of your drafts',
  access: 'member',
  params: idParams,
  response: draft,
});

export const deleteDraft = defineRoute({
  method: 'DELETE',
  path: '/drafts/:id',
  summary: 'Discard a draft, on every device',
  access: 'member',
  params: idParams,
  response: done,
});
