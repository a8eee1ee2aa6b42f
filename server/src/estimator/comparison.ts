import type { Day } from '@kvadrat/core/local';

import { EAST, filled, NORTH, rowOf, typicalRow, type Row } from './features';
import { covariance, type Traits } from './likeness';
import { best, dot, sum } from './maths/statistics';
import { effectsOf, traitsReader, type RegisterModel } from './register-model';
import { logPricePerM2, project, yearOf, yearOfNumber, type Sale, type Subject } from './sale';
import { saleAt, type SalesTable } from './sales-table';
import { middleOf, weigh, type Weights } from './weighing';

const SHORTLIST = 100;
/** Beyond this many, further sales would get next to no weight. */
const WEIGHED = 40;
/** This many of the nearest stand for the subject's surroundings. */
const SURROUNDING = 24;

export interface Examined {
  /** What each feature adds to the sale's log price per m². */
  effects: number[];
  /** What is left of that price. */
  residual: number;
}

/** The subject against the sales of its pool that are most like it. */
export interface Comparison extends Weights {
  /** What each feature adds to the subject's log price. */
  effects: number[];
  /** The features that are not known of the subject, and so are taken from its surroundings. */
  unknown: boolean[];
  /** The residual that is usual in its surroundings. */
  localLevel: number;
  sales: Sale[];
  /** Each sale's log price per m², had it been the subject and sold today. */
  adjusted: number[];
  examine: (sale: Sale) => Examined;
}

/** Judges by place, date and size alone, which needs no sale unpacked. */
function shortlist(
  model: RegisterModel,
  table: SalesTable,
  members: number[],
  subject: Traits,
): number[] {
  const [kmEast, kmNorth] = project({ lat: 1, lng: 1 }, model.latitude);
  return best(members, SHORTLIST, (i) =>
    covariance(model.likeness, subject, {
      east: table.lng[i]! * kmEast,
      north: table.lat[i]! * kmNorth,
      year: yearOfNumber(table.day[i]!),
      size: Math.log1p(table.area[i]!),
      built: 0,
      quality: 0,
      isApproximate: table.isApproximate[i] === 1,
    }),
  );
}

const withoutFacts = (traits: Traits): Traits => ({ ...traits, built: 0, quality: 0 });

export function compare(
  model: RegisterModel,
  table: SalesTable,
  members: number[],
  subject: Subject,
  today: Day,
): Comparison {
  const traitsOf = traitsReader(model);
  const rowOfSale = (sale: Sale): Row => rowOf(model, sale, yearOf(sale.sale_date));
  const stated = rowOf(model, subject, yearOf(today));
  const bare = withoutFacts(traitsOf(stated, subject.is_approximate));
  const listed = shortlist(model, table, members, bare).map((index) => saleAt(table, index));
  const listedRows = listed.map(rowOfSale);
  const typical = typicalRow(listedRows.slice(0, WEIGHED), model.typical);
  const row = filled(stated, typical);

  const examine = (sale: Sale, saleRow = rowOfSale(sale)): Examined => {
    const known = filled(saleRow, typical);
    // A place that is known only roughly gets no adjustment for its exact location.
    if (sale.is_approximate || subject.is_approximate)
      [known[EAST], known[NORTH]] = [row[EAST]!, row[NORTH]!];
    const effects = effectsOf(model, known);
    return { effects, residual: logPricePerM2(sale) - sum(effects) };
  };
  const traits = listed.map((sale, i) =>
    traitsOf(filled(listedRows[i]!, typical), sale.is_approximate),
  );
  const examined: Examined[] = [];
  const examinedAt = (i: number): Examined => (examined[i] ??= examine(listed[i]!, listedRows[i]));

  // Surroundings ignore the subject's facts, or stating one good fact would bring in others with it.
  const around = listed.slice(0, SURROUNDING).map((_, i) => examinedAt(i));
  const aroundResiduals = around.map(({ residual }) => residual);
  const { weights: nearness } = weigh(
    model,
    bare,
    traits.slice(0, SURROUNDING).map(withoutFacts),
    aroundResiduals,
  );
  const unknown = stated.map(Number.isNaN);
  const effects = effectsOf(model, row).map((effect, feature) =>
    unknown[feature]
      ? dot(
          nearness,
          around.map((each) => each.effects[feature]!),
        )
      : effect,
  );

  const own = traitsOf(row, subject.is_approximate);
  const chosen = best([...listed.keys()], WEIGHED, (i) =>
    covariance(model.likeness, own, traits[i]!),
  );
  const residuals = chosen.map((i) => examinedAt(i).residual);
  const worth = sum(effects);
  return {
    ...weigh(
      model,
      own,
      chosen.map((i) => traits[i]!),
      residuals,
    ),
    effects,
    unknown,
    localLevel: middleOf(aroundResiduals, nearness),
    sales: chosen.map((i) => listed[i]!),
    adjusted: residuals.map((residual) => residual + worth),
    examine: (sale) => examine(sale),
  };
}
