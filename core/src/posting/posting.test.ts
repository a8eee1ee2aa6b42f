import { describe, expect, test } from 'vitest';

import { ATTRIBUTES_BY_KEY } from '../catalogue';
import { listingHints, parseCoordinates, parseTypedDay, suggestDescription, suggestTitle } from '.';
import { AMENITIES, REMARKS } from './phrases';

describe('pasted coordinates', () => {
  test.each([
    '43.8563, 18.4131',
    '43,8563 18,4131',
    '43,8563, 18,4131',
    '(43.8563;18.4131)',
    '18.4131, 43.8563',
    '43.8563° N, 18.4131° E',
    'N 43.8563 E 18.4131',
    `43°51'22.7"N 18°24'47.2"E`,
    'geo:43.8563,18.4131?z=17',
    'https://maps.example/?q=43.8563%2C18.4131',
    'https://maps.example/place/X/@43.9,18.3,17z/data=!3d43.8563!4d18.4131',
  ])('%s', (typed) => {
    expect(parseCoordinates(typed)).toEqual({
      lat: expect.closeTo(43.8563, 4),
      lng: expect.closeTo(18.4131, 4),
    });
  });

  test.each(['', 'Grbavica', 'Titova 12, 71000', '43.8563', '143.5, 18.4', '6531494.0 4856465.9'])(
    '"%s" is none',
    (typed) => expect(parseCoordinates(typed)).toBeNull(),
  );
});

test('a day is typed day first, and must exist', () => {
  expect(['5.7.2026.', '05/07/2026', '5. 7. 2026', '2026-07-05'].map(parseTypedDay)).toEqual(
    Array(4).fill('2026-07-05'),
  );
  expect(['31.2.2026', '5.7.26', 'sutra'].map(parseTypedDay)).toEqual([null, null, null]);
});

describe('suggested texts', () => {
  const plain = (text) => text.replaceAll('\u00a0', ' ');
  const grbavica = {
    level: 'neighbourhood',
    name: 'Grbavica',
    within: ['Novo Sarajevo', 'Sarajevo'],
  };
  const flat = {
    type: 'flat',
    deal: 'sale',
    area_m2: 55.5,
    place: grbavica,
    facts: {
      rooms: 2,
      floor: 3,
      total_floors: 8,
      heating: 'gas',
      balcony: true,
      garage: true,
      parking: false,
      lift: true,
    },
  };

  test('a flat, in both languages', () => {
    expect(plain(suggestTitle(flat, 'bs'))).toBe('Dvosoban stan, 55,5 m², Grbavica');
    expect(plain(suggestDescription(flat, 'bs'))).toBe(
      'Prodaje se dvosoban stan površine 55,5 m² u naselju Grbavica, Novo Sarajevo, Sarajevo. Nalazi se na 3. spratu od ukupno 8.\n\n' +
        'Ima balkon i garažu. Grijanje je na plin.\n\nZgrada ima lift.',
    );
    expect(plain(suggestDescription(flat, 'en'))).toBe(
      '2-room flat of 55.5 m² for sale in Grbavica, Novo Sarajevo, Sarajevo. It is on floor 3 of 8.\n\n' +
        'It has a balcony and a garage. It is heated with gas.\n\nThe building has a lift.',
    );
  });

  test.each([
    [
      'house',
      'rent',
      { rooms: 1, year_built: 1990 },
      'Izdaje se kuća površine 40 m². Lokacija: Tuzla. Kuća je izgrađena 1990. godine.\n\nIma 1 sobu.',
    ],
    [
      'flat',
      'short_stay',
      { rooms: 0.5, floor: 0, max_guests: 5 },
      'Na dan se izdaje garsonjera površine 40 m². Lokacija: Tuzla. Nalazi se u prizemlju.\n\nPrima 5 gostiju.',
    ],
    [
      'land',
      'sale',
      { land_use: 'building', water: true },
      'Prodaje se građevinsko zemljište površine 40 m². Lokacija: Tuzla.\n\nIma vodu.',
    ],
  ])('%s, %s', (type, deal, facts, text) => {
    const place = { level: 'city', name: 'Tuzla', within: [] };
    expect(plain(suggestDescription({ type, deal, facts, place, area_m2: 40 }, 'bs'))).toBe(text);
  });

  test('every phrase belongs to a yes-or-no fact of the catalogue', () => {
    const keys = Object.keys({ ...AMENITIES, ...REMARKS });
    expect(keys.filter((key) => ATTRIBUTES_BY_KEY.get(key)?.kind !== 'boolean')).toEqual([]);
  });
});

test('hints name what is missing, and a full listing has none', () => {
  const bare = { type: 'land', deal: 'sale', facts: {}, photo_rooms: [null], hasOwnText: false };
  expect(listingHints(bare).map(({ text }) => text.en)).toEqual([
    'Add more photos',
    'Fill in: land use',
    'Describe the surroundings in your own words',
  ]);
  expect(
    listingHints({
      ...bare,
      facts: { land_use: 'forest' },
      photo_rooms: [null, null],
      hasOwnText: true,
    }),
  ).toEqual([]);
});
