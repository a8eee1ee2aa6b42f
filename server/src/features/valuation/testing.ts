import { daysAfter, sarajevoDay } from '@kvadrat/core/local';

/** A register file of flats within a few hundred metres of `centre`, at about `perM2`. */
export function salesNear(
  centre,
  count,
  { perM2 = 3000, daysAgo = 5, name = `${centre.lat}-${perM2}` } = {},
) {
  const rows = Array.from({ length: count }, (_, index) => {
    const degrees = 0.0006 + 0.00003 * index;
    const lat = centre.lat + degrees * Math.sin(index * 2.4);
    const lng = centre.lng + degrees * Math.cos(index * 2.4);
    const area = 45 + ((index * 7) % 25);
    const price = Math.round(area * perM2 * (1 + 0.03 * Math.sin(index * 1.7)));
    const day = daysAfter(sarajevoDay(new Date()), -daysAgo - index);
    return [`${name}-${index}`, 'flat', day, lat.toFixed(6), lng.toFixed(6), area, price].join(',');
  });
  return ['source_ref,type,sale_date,lat,lng,area_m2,price_bam', ...rows].join('\n');
}

/** Resolves once the import says that it is done. */
export async function importRegister(operator, csv) {
  const started = await operator.upload('/admin/registry-imports', csv, 'sales.csv');
  for (;;) {
    const { body } = await operator.get(`/admin/registry-imports/${started.body.id}`);
    if (body.status === 'done') return body;
    if (body.status !== 'running') throw new Error(JSON.stringify(body));
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
}
