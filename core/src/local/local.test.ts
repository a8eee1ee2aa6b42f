import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import * as local from '.';

describe('fold', () => {
  test.each([
    ['cengic', 'Čengić', 'Ченгић', 'ČENGIĆ'.normalize('NFD')],
    ['Međugorje', 'Medjugorje', 'Medugorje', 'Међугорје'],
    ['Ilidža', 'ilidza', 'Илиџа', ' ILIDŽA! '],
    ['Banja Luka', 'Бања Лука', 'banja-luka', 'Banja  Luka'],
  ])('%s is the same however it is typed', (...spellings) => {
    expect(new Set(spellings.map(local.fold)).size).toBe(1);
  });
});

describe('typed numbers', () => {
  test.each([
    ['55,5', 55.5],
    ['55.5', 55.5],
    ['55,', 55],
    ['150.000', 150_000],
    ['150,000', 150_000],
    ['150 000 KM', 150_000],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['0,125', 0.125],
    ['62 m2', 62],
    ['-1', -1],
    ['1.23.4', null],
    ['15 00', null],
    ['1e5', null],
    ['', null],
  ])('"%s" reads as %s', (typed, value) => {
    expect(local.parseTypedNumber(typed)).toBe(value);
  });

  test('whatever is shown reads back as the same number', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.constantFrom('bs', 'en'),
        (n, language) => {
          expect(local.parseTypedNumber(local.formatNumber(n / 100, language))).toBe(n / 100);
        },
      ),
      { seed: 1 },
    );
  });
});

test('figures are written as people write them', () => {
  expect(local.formatKm(150_000, 'bs')).toBe('150.000\u00a0KM');
  expect(local.formatArea(55.5, 'bs')).toBe('55,5\u00a0m²');
  expect(local.formatEuros(195_583, 'en')).toBe('100,000\u00a0€');
  expect(local.formatDistance(1240, 'bs')).toBe('1,2\u00a0km');
  expect(local.formatDay('2026-07-05', 'bs')).toBe('05.07.2026.');
});

test('Bosnian has three plural forms', () => {
  const forms = [1, 2, 5, 11, 12, 21, 24, 111].map((n) => local.bosnianPlural(n, 'a', 'b', 'c'));
  expect(forms.join('')).toBe('abcccabc');
});

test('the day changes at midnight in Sarajevo', () => {
  expect(local.sarajevoDay('2026-07-04T22:00:00Z')).toBe('2026-07-05');
  expect(local.sarajevoDay('2026-01-04T22:59:00Z')).toBe('2026-01-04');
  expect(local.monthsAfter('2026-03-31', -1)).toBe('2026-02-28');
});

test('devices of the region get Bosnian', () => {
  const tags = ['bs-BA', 'hr', 'sr-Cyrl-RS', 'de-AT', undefined];
  expect(tags.map(local.languageFor)).toEqual(['bs', 'bs', 'bs', 'en', 'en']);
});
