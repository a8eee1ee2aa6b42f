import { beforeAll, describe, expect, it } from 'vitest';

import { attributesFor, PROPERTY_TYPES } from '@kvadrat/core/catalogue';

import { lineOf, several, town, valuerOf } from './testing';

/** Two values of each fact. Land use is not here, since it chooses the pool. */
function factorsOf(type) {
  return attributesFor(type, 'sale')
    .filter(({ factor, key }) => factor && key !== 'land_use')
    .map(({ key, kind, options, min, max }, i) => ({
      key,
      values: {
        boolean: [false, true],
        number: [min, max],
        choice: [...(options?.keys() ?? [])].slice(0, 2),
      }[kind],
      planted: [0.08, -0.06, 0.05][i % 3],
    }));
}

it('has more than 50 factors', () => {
  expect(new Set(PROPERTY_TYPES.flatMap(factorsOf).map(({ key }) => key)).size).toBeGreaterThan(50);
});

describe.each(PROPERTY_TYPES)('effects planted in sales of type %s', (type) => {
  const factors = factorsOf(type);
  let value;
  beforeAll(() => {
    value = valuerOf(
      town(1500, {
        type,
        noise: 0.03,
        facts: (random) =>
          Object.fromEntries(factors.map(({ key, values }) => [key, random.pick(values)])),
        worth: (facts) =>
          factors.reduce(
            (total, { key, values, planted }) => total + (facts[key] === values[1] ? planted : 0),
            0,
          ),
      }),
    );
  });

  it.each(factors)('recovers $key', ({ key, values, planted }) => {
    const [without, withIt] = values.map((each) => value({ type, facts: { [key]: each } }));
    expect(Math.abs(Math.log(withIt.per_m2 / without.per_m2) - planted)).toBeLessThan(0.02);
    expect(lineOf(withIt, key).source).toBe('register');
    expect(Math.sign(lineOf(withIt, key).pct - lineOf(without, key).pct)).toBe(Math.sign(planted));
  });

  it('recovers area', () => {
    const bySize = valuerOf(town(400, { type, worth: (_, area) => -0.2 * Math.log(area / 60) }));
    const [small, large] = [40, 100].map((area_m2) => bySize({ type, area_m2 }));
    expect(Math.abs(Math.log(large.per_m2 / small.per_m2) + 0.2 * Math.log(2.5))).toBeLessThan(
      0.03,
    );
  });

  it('gives an unknown fact no line', () => {
    expect(factors.filter(({ key }) => lineOf(value({ type }), key))).toEqual([]);
  });
});

const gain = (value, key, options) => {
  const [without, withIt] = [false, true].map((each) => value({ facts: { [key]: each } }, options));
  return Math.log(withIt.per_m2 / without.per_m2);
};

it('does not credit a fact with the worth of the streets where it is common', () => {
  const facts = (random, north) => ({ alarm: random.chance(north > 0 ? 0.9 : 0.1) });
  expect(Math.abs(gain(valuerOf(town(800, { facts })), 'alarm'))).toBeLessThan(0.015);
});

describe('assumed effects', () => {
  const value = valuerOf(town(40));
  const assumed = (facts) =>
    value({ facts }).adjustments.filter(({ source }) => source === 'assumed');

  it('stand in for a fact that no data teaches', () => {
    expect(assumed({})).toEqual([]);
    expect(assumed({ lift: true })).toEqual([{ factor: 'lift', pct: 1.49, source: 'assumed' }]);
  });

  it.each([true, false])('move an estimate by 10% at most when every box is %s', (ticked) => {
    const boxes = attributesFor('flat', 'sale').filter(({ kind }) => kind === 'boolean');
    const facts = {
      ...Object.fromEntries(boxes.map(({ key }) => [key, ticked])),
      condition: ticked ? 5 : 1,
    };
    const moved = Math.abs(
      assumed(facts).reduce((ratio, { pct }) => ratio * (1 + pct / 100), 1) - 1,
    );
    expect(moved).toBeGreaterThan(0.08);
    expect(moved).toBeLessThanOrEqual(0.1);
  });

  it('give way to the register', () => {
    const facts = (random) => ({ lift: random.chance(0.5) });
    expect(
      gain(valuerOf(town(400, { facts, worth: ({ lift }) => (lift ? -0.05 : 0) })), 'lift'),
    ).toBeLessThan(-0.03);
  });
});

describe('effects from listings', () => {
  const sales = town(60);
  const facts = (random) => ({ sauna: random.chance(0.5) });
  const listings = town(400, { seed: 2, facts, worth: ({ sauna }) => (sauna ? 0.58 : 0.5) }).map(
    ({ id, ...offer }) => ({ ...offer, owner_id: id }),
  );
  const value = valuerOf(sales, listings);

  it('teach a fact that the register lacks, and never the price level', () => {
    expect(Math.abs(gain(value, 'sauna') - 0.08)).toBeLessThan(0.025);
    expect(lineOf(value({ facts: { sauna: true } }), 'sauna').source).toBe('listings');
    expect(value()).toEqual(valuerOf(sales)());
  });

  const flood = several(2000, (i) => {
    const offer = listings[i % 400];
    return {
      ...offer,
      owner_id: 'schemer',
      price_bam: offer.price_bam * (offer.facts.sauna ? 2 : 1) + i,
    };
  });
  const flooded = valuerOf(sales, [...listings, ...flood]);

  it('cannot be swayed by one owner', () => {
    expect(Math.abs(gain(flooded, 'sauna') - gain(value, 'sauna'))).toBeLessThan(0.003);
  });

  it("take nothing from the subject's owner", () => {
    const own = [{ facts: { sauna: true } }, { ownerId: 'schemer' }];
    expect(flooded(...own)).toEqual(value(...own));
  });
});
