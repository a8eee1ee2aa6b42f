import { z } from 'zod';

import { defineRoute, done, id, idParams, moment, pageOf, text } from '../api';
import { searchFilters } from '../search';

export const MINUTES_BETWEEN_ALERTS = 15;
export const MOST_SAVED_SEARCHES = 100;

export const savedSearch = z.object({
  id,
  name: z.string(),
  filters: z.record(z.string(), z.union([z.number(), z.boolean(), z.string()]).optional()),
  notify: z.boolean(),
  last_notified_at: moment.nullable(),
  created_at: moment,
});
export type SavedSearch = z.infer<typeof savedSearch>;

export const searchSettings = z.strictObject({ name: text(80).min(1), notify: z.boolean() });

export const saveSearch = defineRoute({
  method: 'POST',
  path: '/saved-searches',
  summary: 'Save a search, with or without alerts for new listings',
  access: 'member',
  creates: true,
  body: searchSettings.extend({ filters: searchFilters, notify: z.boolean().default(true) }),
  response: savedSearch,
});

export const listSavedSearches = defineRoute({
  method: 'GET',
  path: '/saved-searches',
  summary: "The member's saved searches, newest first",
  access: 'member',
  response: pageOf(savedSearch),
});

export const updateSavedSearch = defineRoute({
  method: 'PATCH',
  path: '/saved-searches/:id',
  summary: 'Rename a saved search, or turn its alerts on or off',
  access: 'member',
  params: idParams,
  body: searchSettings.partial(),
  response: savedSearch,
});

export const deleteSavedSearch = defineRoute({
  method: 'DELETE',
  path: '/saved-searches/:id',
  summary: 'Delete a saved search',
  access: 'member',
  params: idParams,
  response: done,
});
