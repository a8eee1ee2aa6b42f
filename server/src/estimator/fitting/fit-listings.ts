import type { PropertyType } from '@kvadrat/core/catalogue';

import { rowOf, typicalRow, type Row } from '../features';
import { cellOf, FOLDS, foldOf, type ListingEffects, type ListingModel } from '../listing-model';
import { buildKdTree, nearest, type Position } from '../maths/kd-tree';
import { median, rounded } from '../maths/statistics';
import { logPricePerM2, middleLatitude, project, shuffled, type Offer } from '../sale';
import { evenContrasts } from './contrasts';
import { factPriors, fitCurves } from './fit-curves';
import { filledFromNeighbours, layoutFor } from './prepare';

const LEAST_OWNERS = 30;
/** Owners whose listings must differ in a fact before they are trusted on it. */
const LEAST_VARIETY = 12;
const MOST_LISTINGS = 3000;
const NEIGHBOURS = 10;
/** An asking price this many times above or below its neighbours' teaches nothing. */
const IMPLAUSIBLE = Math.log(2.5);
const LEAST_IN_CELL = 10;

function neighboursOf(offers: readonly Offer[]): number[][] {
  const latitude = middleLatitude(offers);
  const positionOf = (offer: Offer): Position => [...project(offer, latitude), 0];
  const tree = buildKdTree(offers, positionOf);
  return offers.map((offer, i) => nearest(tree, positionOf(offer), NEIGHBOURS, (j) => j !== i));
}

function plausible(offers: readonly Offer[]): Offer[] {
  const neighbours = neighboursOf(offers);
  const prices = offers.map(logPricePerM2);
  return offers.filter(
    (_, i) => Math.abs(prices[i]! - median(neighbours[i]!.map((j) => prices[j]!))) < IMPLAUSIBLE,
  );
}

function typicalByCell(
  offers: readonly Offer[],
  rows: readonly Row[],
  overall: Row,
): Record<string, Row> {
  const cells: Record<string, Row[]> = {};
  offers.forEach((offer, i) => (cells[cellOf(offer)] ??= []).push(rows[i]!));
  return Object.fromEntries(
    Object.entries(cells)
      .filter(([, members]) => members.length >= LEAST_IN_CELL)
      .map(([cell, members]) => [
        cell,
        typicalRow(members, overall).map((value) => rounded(value, 2)),
      ]),
  );
}

function fitEffects(type: PropertyType, voices: readonly Offer[]): ListingEffects | null {
  const offers = plausible(voices.slice(0, MOST_LISTINGS));
  if (offers.length < LEAST_OWNERS) return null;
  const layout = layoutFor(type, offers, LEAST_VARIETY);
  const stated = offers.map((offer) => rowOf(layout, offer, 0));
  const typical = typicalRow(
    stated,
    layout.features.map(() => 0),
  );
  const neighbours = neighboursOf(offers);
  const rows = filledFromNeighbours(stated, neighbours, typical);
  const { ramps } = fitCurves(
    factPriors(type, layout.features, stated, (factor) => layout.fitted.includes(factor)),
    rows,
    Float64Array.from(offers, logPricePerM2),
    evenContrasts(neighbours, 1),
  );
  return { ...layout, ramps, typical, typicalByCell: typicalByCell(offers, rows, typical) };
}

/** Each owner has one voice, however many listings they post. */
export function fitListings(type: PropertyType, offers: readonly Offer[]): ListingModel {
  const voices = shuffled([
    ...new Map(shuffled(offers).map((offer) => [offer.owner_id, offer])).values(),
  ]);
  return {
    everyone: fitEffects(type, voices),
    withoutFold: Array.from({ length: FOLDS }, (_, fold) =>
      fitEffects(
        type,
        voices.filter(({ owner_id }) => foldOf(owner_id) !== fold),
      ),
    ),
  };
}
