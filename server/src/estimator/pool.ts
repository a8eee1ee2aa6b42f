/* eslint-disable @typescript-eslint/no-non-null-assertion -- loops keep their indices in bounds */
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
  /** Rows of the table, in its own order. */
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
  // The flat map stretches away from its latitude, so it only shortlists; the globe decides.
  const stretch = Math.max(1, project({ lat: 0, lng: 1 }, table.latitude)[0] / project({ lat: 0, lng: 1 }, subject.lat)[0]);
  const poolWithin = (radius_km: number): Pool => {
    const members = within(table.tree, [...project(subject, table.latitude), 0], radius_km * stretch * 1.01).filter(
      (index) => isEligible(index) && Math.round(metresBetween(subject, { lat: table.lat[index]!, lng: table.lng[index]! })) <= radius_km * 1000,
    );
    return { radius_km, members: Array.from(new Uint32Array(members).sort()) };
  };
  const near = poolWithin(NEAR_KM);
  return near.members.length >= ENOUGH_NEAR ? near : poolWithin(FAR_KM);
}

/** The nearest sales that would count but for their distance. */
export function findContext(table: SalesTable, subject: Subject, today: Day): number[] {
  return nearest(table.tree, [...project(subject, table.latitude), 0], CONTEXT.count, eligibility(table, subject, today), CONTEXT.km);
}
