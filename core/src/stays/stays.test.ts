import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { daysAfter } from '../local';
import { priceListFields, quoteStay } from '.';

const prices = (fields = {}) => priceListFields.parse({ base_night: 100, ...fields });
const stay = (check_in, nights) => ({ check_in, check_out: daysAfter(check_in, nights) });
const WEEKLY = { weekend_pct: 20, cleaning_fee: 30, discounts: [{ min_nights: 7, pct: 10 }] };

afterEach(() => vi.unstubAllEnvs());

it.each(['Europe/Sarajevo', 'America/Chicago', 'America/Santiago', 'Pacific/Kiritimati'])(
  'prices every week of a year alike in %s, clock changes included',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (let week = 0; week < 53; week += 1) {
      const monday = daysAfter('2030-01-07', week * 7);
      expect(quoteStay(prices(WEEKLY), stay(monday, 7)).total_bam).toBe(696);
      expect(quoteStay(prices(WEEKLY), stay(daysAfter(monday, 4), 2)).total_bam).toBe(270);
    }
  },
);

it("charges a season's first and last night, and takes the largest discount earned", () => {
  const seasons = [{ from: '2030-01-10', to: '2030-01-11', night: 200 }];
  const discounts = [
    { min_nights: 2, pct: 15 },
    { min_nights: 4, pct: 5 },
    { min_nights: 5, pct: 50 },
  ];
  expect(quoteStay(prices({ ...WEEKLY, seasons, discounts }), stay('2030-01-09', 4))).toEqual({
    nights: 4,
    lines: [
      { kind: 'nights', nights: 2, rate_bam: 100, amount_bam: 200 },
      { kind: 'nights', nights: 2, rate_bam: 200, amount_bam: 400 },
      { kind: 'weekend', nights: 2, pct: 20, amount_bam: 60 },
      { kind: 'discount', pct: 15, amount_bam: -99 },
      { kind: 'cleaning', amount_bam: 30 },
    ],
    total_bam: 591,
  });
});

it('rounds once, and has lines that add up to the total', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(999), upTo(99), upTo(99), upTo(8), (base_night, weekend_pct, pct, weeks) => {
      const list = prices({ base_night, weekend_pct, discounts: [{ min_nights: 1, pct }] });
      const { lines, total_bam } = quoteStay(list, stay('2030-01-07', weeks * 7));
      const exact = weeks * base_night * (7 + weekend_pct / 50) * (1 - pct / 100);
      expect(Math.abs(total_bam - exact)).toBeLessThan(0.500001);
      expect(lines.reduce((sum, line) => sum + line.amount_bam, 0)).toBe(total_bam);
    }),
    { seed: 7 },
  );
});
