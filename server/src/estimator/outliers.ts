import type { Sale } from './sale';

export type OutlierReason = 'token_price' | 'duplicate' | 'repeated_price' | 'far_from_neighbours';

export function findOutliers(sales: readonly Sale[]): Map<string, OutlierReason> {
  return new Map(
    sales.filter((sale) => sale.price_bam < sale.area_m2 / 10).map(({ id }) => [id, 'token_price']),
  );
}
