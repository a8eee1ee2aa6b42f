import { z } from 'zod';

import { defineRoute, id, idParams, pageOf, queryNumber, text } from '../api';
import { boundsQuery, latitude, longitude } from '../geo';

export const place = z.object({
  id,
  /** The first three form the tree. Streets and cadastral municipalities only help to find a spot. */
  level: z.enum(['city', 'municipality', 'neighbourhood', 'street', 'cadastral']),
  name: z.string(),
  parent_id: id.nullable(),
  lat: z.number(),
  lng: z.number(),
  /** The names above it, nearest first, without repeats: ["Novo Sarajevo", "Sarajevo"]. */
  within: z.array(z.string()),
  has_children: z.boolean(),
});
export type Place = z.infer<typeof place>;
export type PlaceLevel = Place['level'];

/** "Grbavica, Novo Sarajevo, Sarajevo". */
export function fullPlaceName({ name, within }: Place): string {
  return [name, ...within].join(', ');
}

/** "Grbavica, Sarajevo". */
export function shortPlaceName({ name, within }: Place): string {
  return [name, ...within.slice(-1)].join(', ');
}

export const searchPlaces = defineRoute({
  method: 'GET',
  path: '/locations/search',
  summary: 'Find places by name, ignoring case, diacritics and script',
  access: 'guest',
  query: z.object({ q: text(100) }),
  response: pageOf(place),
});

export const listPlaces = defineRoute({
  method: 'GET',
  path: '/locations',
  summary:
    'The cities, or the places under one; a city of one municipality leads to its neighbourhoods',
  access: 'guest',
  query: z.object({ parent_id: id.optional() }),
  response: pageOf(place),
});

export const getPlaceAt = defineRoute({
  method: 'GET',
  path: '/locations/at',
  summary: 'The place that a pin stands in',
  access: 'guest',
  query: z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) }),
  response: place,
});

export const listPlacesInView = defineRoute({
  method: 'GET',
  path: '/locations/in-view',
  summary: 'The names to draw on a map of these bounds, most important first',
  access: 'guest',
  query: z.object({ bbox: boundsQuery }),
  response: pageOf(place),
});

export const getPlace = defineRoute({
  method: 'GET',
  path: '/locations/:id',
  summary: 'One place',
  access: 'guest',
  params: idParams,
  response: place,
});
