import { monthsAfter, sarajevoDay } from '@kvadrat/core/local';

const THIS_MONTH = `${sarajevoDay(new Date()).slice(0, 8)}01`;

/** A register file. Each group is [spot, months ago, sales, KM per m², type]. */
export function salesFile(...groups) {
  const rows = groups.flatMap(([{ lat, lng }, ago, count, perM2, type = 'flat']) =>
    Array.from({ length: count }, (_, index) => {
      const area = (type === 'land' ? 500 : 50) + index;
      return [
        crypto.randomUUID(),
        type,
        monthsAfter(THIS_MONTH, -ago),
        (lat + index / 50_000).toFixed(6),
        lng,
        area,
        area * perM2,
      ].join();
    }),
  );
  return ['source_ref,type,sale_date,lat,lng,area_m2,price_bam', ...rows].join('\n');
}
