import { expect, test } from 'vitest';
import { z } from 'zod';

import {
  applicableFacts,
  ATTRIBUTES,
  ATTRIBUTES_BY_KEY,
  factFields,
  formatFact,
  formatFloor,
  formatRooms,
  joinFacts,
  splitFacts,
} from '.';
import { fieldProblems, inLanguage } from '../api';

test('the catalogue is as large as the product promises, with each key once', () => {
  expect(ATTRIBUTES_BY_KEY.size).toBe(ATTRIBUTES.length);
  expect(ATTRIBUTES.length).toBeGreaterThanOrEqual(80);
  expect(ATTRIBUTES.filter(({ filter }) => filter).length).toBeGreaterThan(60);
  expect(ATTRIBUTES.filter(({ factor }) => factor).length).toBeGreaterThan(50);
});

test('"no" survives a round trip through the API shape, and unknown stays unknown', () => {
  const facts = { rooms: 2.5, floor: 0, lift: false, year_built: 1975, garage: false };
  expect(splitFacts(facts)).toMatchObject({
    balcony: null,
    attrs: { year_built: 1975, garage: false },
  });
  expect(joinFacts(splitFacts(facts))).toEqual(facts);
});

test('facts that do not apply are dropped', () => {
  expect(applicableFacts({ lift: true, water: true, pets: true }, 'land', 'sale')).toEqual({
    water: true,
  });
});

test('each bad fact is named, in the language asked for', () => {
  const typed = { rooms: 2.3, floor: 99, attrs: { helipad: true } };
  const { error } = z.object(factFields).safeParse(typed, inLanguage('bs'));
  expect(fieldProblems(error)).toEqual({
    rooms: 'Unesite broj u koracima od 0,5.',
    floor: 'Vrijednost može biti najviše 60.',
    'attrs.helipad': 'Nepoznato polje.',
  });
});

test('facts are worded as people say them', () => {
  expect([0.5, 1, 2, 5].map((rooms) => formatRooms(rooms, 'bs'))).toEqual([
    'Garsonjera',
    '1 soba',
    '2 sobe',
    '5 soba',
  ]);
  expect([-1, 0, 3].map((floor) => formatFloor(floor, 'bs'))).toEqual([
    'Suteren',
    'Prizemlje',
    '3. sprat',
  ]);
  expect(formatFact(ATTRIBUTES_BY_KEY.get('year_built'), 1975, 'bs')).toBe('1975');
});
