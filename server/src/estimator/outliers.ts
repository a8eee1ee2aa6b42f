import { stir } from './maths/hash';
import { buildKdTree, extentOf, nearest, type Position } from './maths/kd-tree';
import { clamp, median, robustScale } from './maths/statistics';
import {
  byType,
  dayNumber,
  logPricePerM2,
  middleLatitude,
  project,
  shuffled,
  yearOf,
  type Sale,
} from './sale';

export type OutlierReason = 'token_price' | 'duplicate' | 'repeated_price' | 'far_from_neighbours';
type Finding = [id: string, reason: OutlierReason];

const NEIGHBOURS = 16;
const LEAST_NEIGHBOURS = 4;
/** In choosing neighbours, a year counts as this far. */
const KM_PER_YEAR = 0.3;
/** Further than this a sale is another market, which can show only that a price is a token. */
const SAME_MARKET_KM = 5;
/** A price is far out beyond this many of its neighbours' deviations, kept within these ratios. */
const DEVIATIONS = 4;
const [LEAST_RATIO, MOST_RATIO] = [Math.log(1.8), Math.log(6)];
const [COMPACT_KM, PLAINLY_USUAL] = [1.5, Math.log(1.3)];
const TOKEN_RATIO = Math.log(20);
/** Land in the hills can honestly cost a hundredth of land in town. */
const DISTANT_LAND_RATIO = Math.log(300);
/** For each m², when there is no other sale to go by. */
const SURE_TOKEN = Math.log(0.05);
/** Parts of one deal that differ less in area than this may be twin flats at the same price. */
const TWIN_RATIO = 1.1;

/** Groups of two or more with the same date, price and position, each in the order given. */
function sameDeals(sales: readonly Sale[]): Sale[][] {
  const hashes = new Uint32Array(sales.length);
  sales.forEach(
    (sale, i) =>
      (hashes[i] = stir(stir(stir(1, sale.lat * 1e6), sale.price_bam), dayNumber(sale.sale_date))),
  );
  const repeated = new Set(hashes.toSorted().filter((hash, i, sorted) => hash === sorted[i - 1]));
  const deals = new Map<string, Sale[]>();
  sales.forEach((sale, i) => {
    // Sales placed by name share a position without being the same property.
    if (!repeated.has(hashes[i] ?? 0) || sale.is_approximate) return;
    const key = [sale.sale_date, sale.price_bam, sale.lat, sale.lng].join();
    const deal = deals.get(key);
    if (deal) deal.push(sale);
    else deals.set(key, [sale]);
  });
  return [...deals.values()].filter((deal) => deal.length > 1);
}

function judgeDeal(deal: readonly Sale[]): Finding[] {
  const parts = new Map<string, Sale>();
  const findings: Finding[] = [];
  for (const sale of deal) {
    const key = [sale.type, sale.area_m2, sale.facts.floor].join();
    if (parts.has(key)) findings.push([sale.id, 'duplicate']);
    else parts.set(key, sale);
  }
  const distinct = [...parts.values()];
  const [first] = distinct;
  const areTwins = distinct.every(
    ({ type, area_m2 }) =>
      type === first?.type && Math.abs(Math.log(area_m2 / first.area_m2)) < Math.log(TWIN_RATIO),
  );
  return areTwins
    ? findings
    : [...findings, ...distinct.map(({ id }): Finding => [id, 'repeated_price'])];
}

/** `sales` are of one type and, if they are land, of one use. */
function judgePrices(unordered: readonly Sale[]): Finding[] {
  const sales = shuffled(unordered);
  const latitude = middleLatitude(sales);
  const positionOf = (sale: Sale): Position => [
    ...project(sale, latitude),
    yearOf(sale.sale_date) * KM_PER_YEAR,
  ];
  const tree = buildKdTree(sales, positionOf);
  const prices = sales.map(logPricePerM2);
  const priceAt = (index: number): number => prices[index] ?? NaN;

  const judge = (sale: Sale, index: number): OutlierReason | undefined => {
    const pricesWithin = (km: number): number[] =>
      nearest(tree, positionOf(sale), NEIGHBOURS, (other) => other !== index, km).map(priceAt);
    const local = pricesWithin(SAME_MARKET_KM);
    if (local.length < LEAST_NEIGHBOURS) {
      const distant = pricesWithin(Infinity);
      const ratio = sale.type === 'land' ? DISTANT_LAND_RATIO : TOKEN_RATIO;
      const bar = distant.length >= 2 ? median(distant) - ratio : SURE_TOKEN;
      return priceAt(index) < bar ? 'token_price' : undefined;
    }
    const middle = median(local);
    const gap = priceAt(index) - middle;
    if (gap < -TOKEN_RATIO) return 'token_price';
    const allowed = clamp(
      DEVIATIONS * robustScale(local.map((price) => price - middle)),
      LEAST_RATIO,
      MOST_RATIO,
    );
    return Math.abs(gap) > allowed ? 'far_from_neighbours' : undefined;
  };

  const findings: Finding[] = [];
  for (let first = 0; first < sales.length; first += NEIGHBOURS) {
    // Most sales are cleared without a search, by agreeing with a run of sales that lie together.
    const run = Array.from(tree.order.subarray(first, first + NEIGHBOURS));
    const isCompact =
      run.length === NEIGHBOURS && extentOf(tree, first, first + NEIGHBOURS - 1) < COMPACT_KM;
    const usual = median(run.map(priceAt));
    for (const index of run) {
      if (isCompact && Math.abs(priceAt(index) - usual) < PLAINLY_USUAL) continue;
      const sale = sales[index];
      const reason = sale && judge(sale, index);
      if (reason) findings.push([sale.id, reason]);
    }
  }
  return findings;
}

/** The sales that valuations should leave out, by id. Of duplicates, the first one stays. */
export function findOutliers(sales: readonly Sale[]): Map<string, OutlierReason> {
  const repeats = new Map(sameDeals(sales).flatMap(judgeDeal));
  const markets = byType(
    sales.filter(({ id }) => !repeats.has(id)),
    (ofType) =>
      [...new Set(ofType.map(({ facts }) => facts.land_use))].flatMap((use) =>
        judgePrices(ofType.filter(({ facts }) => facts.land_use === use)),
      ),
  );
  return new Map([...repeats, ...Object.values(markets).flat()]);
}
