import type { Day, Language } from '@kvadrat/core/local';
import type { ImportCounts, ImportPreview } from '@kvadrat/core/register';

import { PlaceTree } from '../places';
import { Planner, type Plan } from './plan';
import { previewOf } from './reading/preview';
import { readSales, readSalesTable, type Home } from './reading/sales';
import type { RowBatch } from './sales';
import type { SaleRow } from './tables';

/** All that reading a file needs to know, as plain data that can cross to a thread. */
export interface Surroundings {
  today: Day;
  places: ConstructorParameters<typeof PlaceTree>[0];
  chosenColumns: Record<string, string | null>;
  chosenPlaces: Map<string, string>;
}

const ROWS_PER_COMMIT = 250;

function homeOf({ today, places, chosenPlaces }: Surroundings): Home {
  return { today, tree: new PlaceTree(places), chosen: chosenPlaces };
}

export async function plannerFor(bytes: Uint8Array, surroundings: Surroundings): Promise<Planner> {
  const home = homeOf(surroundings);
  return new Planner(
    readSales(await readSalesTable(bytes, surroundings.chosenColumns), home),
    home.tree,
  );
}

function* batchesOf({
  sales,
  exclusions,
}: Plan): Generator<RowBatch & { share: number }, undefined> {
  let sent = 0;
  for (const [table, rows] of [
    ['registry_sales', sales],
    ['registry_exclusions', exclusions],
  ] as const) {
    for (let start = 0; start < rows.length; start += ROWS_PER_COMMIT) {
      const batch = rows.slice(start, start + ROWS_PER_COMMIT);
      sent += batch.length;
      yield {
        table,
        json: JSON.stringify(batch),
        share: sent / (sales.length + exclusions.length),
      };
    }
  }
}

/** The steps that a thread takes with one file, in this order. */
export class SalesFile {
  private planner?: Planner;
  private batches?: ReturnType<typeof batchesOf>;

  async preview(
    bytes: Uint8Array,
    surroundings: Surroundings,
    language: Language,
  ): Promise<ImportPreview> {
    return previewOf(
      await readSalesTable(bytes, surroundings.chosenColumns),
      homeOf(surroundings),
      language,
    );
  }

  async read(bytes: Uint8Array, surroundings: Surroundings): Promise<void> {
    this.planner = await plannerFor(bytes, surroundings);
  }

  compare(storedJson: string): void {
    this.planner?.compare(JSON.parse(storedJson) as SaleRow[]);
  }

  plan(): { counts: ImportCounts; changesSales: boolean } {
    if (!this.planner) throw new Error('The file has not been read.');
    const plan = this.planner.finish();
    this.planner = undefined;
    this.batches = batchesOf(plan);
    return { counts: plan.counts, changesSales: plan.sales.length > 0 };
  }

  nextBatch(): (RowBatch & { share: number }) | undefined {
    return this.batches?.next().value;
  }
}
