/* eslint-disable @typescript-eslint/no-non-null-assertion -- loops keep their indices in bounds */
import type { Day } from '@kvadrat/core/local';

import { EAST, filled, NORTH, rowOf, TIME, typicalRow, type Row } from './features';
import { covariance, doubtOf, noiseOf, weigher, type Traits } from './likeness';
import { best, dot, median, sum } from './maths/statistics';
import { effectsOf, traitsReader, type RegisterModel } from './register-model';
import { logPricePerM2, project, yearOf, yearOfNumber, type Sale, type Subject } from './sale';
import { saleAt, type SalesTable } from './sales-table';

const SHORTLIST = 120;
/** Beyond this many, further sales would get next to no weight. */
const WEIGHED = 48;
const REWEIGHINGS = 3;

/** A sale, with what each feature adds to its log price. */
export interface Examined {
  sale: Sale;
  effects: number[];
}

/** The subject against the sales of its pool that are most like it. */
export interface Comparison {
  /** What each feature adds to the subject's log price. */
  effects: number[];
  /** The features that are not known of the subject, and so are taken from the comparables. */
  unknown: boolean[];
  sales: Sale[];
  weights: number[];
  /** Each sale's log price per m², had it been the subject and sold today. */
  adjusted: number[];
  /** The expected error of their weighted mean, in log price. */
  deviation: number;
  examine: (sale: Sale) => Examined;
}

/** Judges by place, date and size alone, which needs no sale unpacked. */
function shortlist(model: RegisterModel, table: SalesTable, members: number[], subject: Subject, year: number): number[] {
  const traitsAt = (lat: number, lng: number, area: number, year: number, isApproximate: boolean): Traits => {
    const [east, north] = project({ lat, lng }, model.latitude);
    return { east, north, year, size: Math.log1p(area), built: 0, quality: 0, isApproximate };
  };
  const own = traitsAt(subject.lat, subject.lng, subject.area_m2, year, subject.is_approximate ?? false);
  return best(members, SHORTLIST, (i) =>
    covariance(model.likeness, own, traitsAt(table.lat[i]!, table.lng[i]!, table.area[i]!, yearOfNumber(table.day[i]!), table.isApproximate[i] === 1)),
  );
}

/** Weighs the sales, again and again, trusting less each price that its fellows contradict. */
function weigh(model: RegisterModel, subject: Traits, sales: Traits[], residuals: number[]): { weights: number[]; deviation: number } {
  const { likeness, scale } = model;
  const prices = residuals.map((residual) => residual / scale);
  const weighWith = weigher(likeness, subject, sales);
  const noises = sales.map((sale) => noiseOf(likeness, sale));
  const middle = median(prices);
  let doubts = prices.map((price) => doubtOf((price - middle) / 2));
  let weighing = weighWith(doubts);
  let errors: number[] = [];
  for (let round = 0; round < REWEIGHINGS; round += 1) {
    errors = weighing.surprises(prices).map((surprise, i) => surprise * doubts[i]! * Math.sqrt(noises[i]!));
    doubts = errors.map((error) => doubtOf(error * 1.3));
    weighing = weighWith(doubts);
  }
  const positive = weighing.weights.map((weight) => Math.max(0, weight));
  const total = sum(positive);
  const weights = positive.map((weight) => weight / total);

  // Where sales agree more than is usual, so will the next one; a few sales say little of that.
  const evidence = 1 / dot(weights, weights);
  const scatter = dot(weights, errors.map((error) => Math.min(3, Math.abs(error)))) / 0.55;
  const local = (evidence * scatter + 8) / (evidence + 8);
  return { weights, deviation: scale * Math.sqrt(weighing.variance) * local };
}

export function compare(model: RegisterModel, table: SalesTable, members: number[], subject: Subject, today: Day): Comparison {
  const rowOfSale = (sale: Sale): Row => rowOf(model, sale, yearOf(sale.sale_date));
  const stated = rowOf(model, subject, yearOf(today));
  const listed = shortlist(model, table, members, subject, stated[TIME]!).map((index) => saleAt(table, index));
  const listedRows = listed.map(rowOfSale);
  const typical = typicalRow(listedRows.slice(0, WEIGHED), model.typical);
  const traitsOf = traitsReader(model);

  const row = filled(stated, typical);
  const own = traitsOf(row, subject.is_approximate);
  const chosen = best(
    listed.map((sale, i) => ({ sale, traits: traitsOf(filled(listedRows[i]!, typical), sale.is_approximate) })),
    WEIGHED,
    ({ traits }) => covariance(model.likeness, own, traits),
  );

  const examine = (sale: Sale): Examined => {
    const saleRow = filled(rowOfSale(sale), typical);
    // A place that is known only roughly gets no adjustment for its exact location.
    if (sale.is_approximate || subject.is_approximate) [saleRow[EAST], saleRow[NORTH]] = [row[EAST]!, row[NORTH]!];
    return { sale, effects: effectsOf(model, saleRow) };
  };
  const examined = chosen.map(({ sale }) => examine(sale));
  const residuals = examined.map(({ sale, effects }) => logPricePerM2(sale) - sum(effects));
  const { weights, deviation } = weigh(model, own, chosen.map(({ traits }) => traits), residuals);

  const unknown = stated.map(Number.isNaN);
  const effects = effectsOf(model, row).map((effect, feature) =>
    unknown[feature] ? dot(weights, examined.map((each) => each.effects[feature]!)) : effect,
  );
  const worth = sum(effects);
  return { effects, unknown, sales: chosen.map(({ sale }) => sale), weights, adjusted: residuals.map((residual) => residual + worth), deviation, examine };
}
