import { metresBetween } from '@kvadrat/core/geo';
import { monthsAfter, type Day } from '@kvadrat/core/local';

import { nearest, within } from './maths/kd-tree';
import { dayNumber, project, type Subject } from './sale';
import type { SalesTable } from './sales-table';

export const LEAST_SALES = 3;
const MONTHS = 24;
const [NEAR_KM, FAR_KM] = [1.5, 3];
const ENOUGH_NEAR = 5;
const CONTEXT = { count: 5, km: 50 };

export interface Pool {
  radius_km: number;
  /** Rows of the table. */
  members: number[];
}

function eligibility(table: SalesTable, subject: Subject, today: Day): (index: number) => boolean {
  const [first, last] = [dayNumber(monthsAfter(today, -MONTHS)), dayNumber(today)];
  const use = subject.type === 'land' ? subject.facts.land_use : undefined;
  return (index) =>
    table.day[index]! >= first &&
    table.day[index]! <= last &&
    (use === undefined || table.landUse[index]! < 0 || table.words[table.landUse[index]!] === use);
}

export function findPool(table: SalesTable, subject: Subject, today: Day): Pool {
  const isEligible = eligibility(table, subject, today);
  // The flat map stretches away from its latitude, so near the edge the globe decides.
  const kmEastAt = (latitude: number): number => project({ lat: 0, lng: 1 }, latitude)[0];
  const slack =
    1.01 * Math.exp(Math.abs(Math.log(kmEastAt(table.latitude) / kmEastAt(subject.lat))));
  const metresTo = (index: number): number =>
    Math.round(metresBetween(subject, { lat: table.lat[index]!, lng: table.lng[index]! }));
  const poolWithin = (radius_km: number): Pool => ({
    radius_km,
    members: within(
      table.tree,
      [...project(subject, table.latitude), 0],
      radius_km * slack,
      (index, km) =>
        isEligible(index) && (km * slack < radius_km || metresTo(index) <= radius_km * 1000),
    ),
  });
  const near = poolWithin(NEAR_KM);
  return near.members.length >= ENOUGH_NEAR ? near : poolWithin(FAR_KM);
}

/** The nearest sales that would count but for their distance. */
export function findContext(table: SalesTable, subject: Subject, today: Day): number[] {
  return nearest(
    table.tree,
    [...project(subject, table.latitude), 0],
    CONTEXT.count,
    eligibility(table, subject, today),
    CONTEXT.km,
  );
}
