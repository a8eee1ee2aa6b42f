import { expect, test } from 'vitest';

import { boundsQuery, isInCountry, metresBetween, movedBy } from '.';

test.each([
  ['Sarajevo', 43.856, 18.413, true],
  ['Neum', 42.923, 17.616, true],
  ['Brod', 45.143, 17.993, true],
  ['Gradiška', 45.146, 17.252, true],
  ['Zvornik', 44.386, 19.102, true],
  ['Zagreb', 45.815, 15.982, false],
  ['Split', 43.508, 16.44, false],
  ['Užice', 43.858, 19.848, false],
  ['Sarajevo with its coordinates swapped', 18.413, 43.856, false],
])('%s', (_name, lat, lng, inside) => {
  expect(isInCountry({ lat, lng })).toBe(inside);
});

test('moving a point and measuring agree', () => {
  const start = { lat: 43.85, lng: 18.39 };
  expect(metresBetween(start, movedBy(start, 300, 400))).toBeCloseTo(500, 0);
});

test('bounds need four ordered edges', () => {
  expect(boundsQuery.parse('18,43,19,44')).toEqual({ west: 18, south: 43, east: 19, north: 44 });
  for (const bad of ['18,43,19', '19,43,18,44', '18,,19,44', 'a,b,c,d']) {
    expect(boundsQuery.safeParse(bad).success).toBe(false);
  }
});
