import { createHash } from 'node:crypto';

import { metresBetween, type Point } from '@kvadrat/core/geo';
import type { ImportCounts } from '@kvadrat/core/register';
import { v7 as timeOrderedId } from 'uuid';

import { findOutliers } from '../../estimator';
import type { PlaceTree } from '../places';
import type { FileSale, Reading } from './reading/sales';
import type { ExclusionRow, SaleRow } from './tables';

export interface Plan {
  sales: SaleRow[];
  exclusions: ExclusionRow[];
  counts: ImportCounts;
}

interface Entry {
  sale: FileSale;
  content: string;
}

const SAME_PROPERTY_M = 1000;
const PARTS_COMPARED = 100;
/** Stored sales in the file's cells of this many degrees, and the cells around them, judge its prices. */
const CELL_DEGREES = 0.07;
const AROUND = [-1001, -1000, -999, -1, 0, 1, 999, 1000, 1001];

const digest = (parts: unknown[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 22);
const cellOf = ({ lat, lng }: Point): number =>
  Math.floor(lat / CELL_DEGREES) * 1000 + Math.floor(lng / CELL_DEGREES);
const isUsable = ({ exclusion, is_overruled }: SaleRow): boolean => !exclusion || is_overruled;

function contentOf({
  type,
  sale_date,
  lat,
  lng,
  area_m2,
  price_bam,
  is_part_share,
  facts,
}: FileSale): string {
  return digest([
    type,
    sale_date,
    lat,
    lng,
    area_m2,
    price_bam,
    is_part_share,
    Object.entries(facts).sort(),
  ]);
}

function addTo<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Removes from `candidates`, and returns, the stored sale that a changed row corrects. */
function takeEarlierSelf(sale: FileSale, candidates: SaleRow[]): SaleRow | undefined {
  const likeness = candidates.slice(0, PARTS_COMPARED).map((stored) => {
    const isNear = metresBetween(sale, stored) < SAME_PROPERTY_M;
    const same = (['sale_date', 'price_bam', 'area_m2'] as const).filter(
      (key) => sale[key] === stored[key],
    ).length;
    // Unnamed offices reuse each other's numbers: a different sale far away is no correction.
    return sale.office || isNear || same >= 2
      ? 1 + same + Number(isNear) + 2 * Number(sale.type === stored.type)
      : 0;
  });
  const best = Math.max(0, ...likeness);
  return best > 0 ? candidates.splice(likeness.indexOf(best), 1)[0] : undefined;
}

/** Works out what a file changes. Show it every current sale with `compare`, then `finish`. */
export class Planner {
  private readonly entries = new Map<string, Entry[]>();
  private readonly namesakes = new Map<string, SaleRow[]>();
  private readonly neighbours: SaleRow[] = [];
  private readonly cells: Set<number>;

  constructor(
    private readonly reading: Reading,
    private readonly tree: PlaceTree,
  ) {
    for (const sale of reading.sales) {
      const content = contentOf(sale);
      addTo(this.entries, digest([sale.office, sale.source_ref?.toUpperCase() ?? content]), {
        sale,
        content,
      });
    }
    this.cells = new Set(
      [...new Set(reading.sales.map(cellOf))].flatMap((cell) => AROUND.map((step) => cell + step)),
    );
  }

  compare(stored: SaleRow[]): void {
    for (const sale of stored) {
      if (this.entries.has(sale.identity)) addTo(this.namesakes, sale.identity, sale);
      if (isUsable(sale) && !sale.is_sample && this.cells.has(cellOf(sale)))
        this.neighbours.push(sale);
    }
  }

  finish(): Plan {
    const replaced = new Set<SaleRow>();
    const outcomes = [...this.entries].flatMap(([identity, entries]) =>
      this.match(identity, entries, replaced),
    );
    const sales = outcomes.filter(({ isNew }) => isNew).map(({ sale }) => sale);

    const judged = sales.filter(isUsable);
    if (judged.length > 0) {
      const outliers = findOutliers([
        ...this.neighbours.filter((sale) => !replaced.has(sale)),
        ...judged,
      ]);
      for (const sale of judged) sale.exclusion = outliers.get(sale.id) ?? null;
    }

    const exclusions = [
      ...this.reading.faults.map((fault) => ({ ...fault, sale_id: null })),
      ...outcomes.flatMap(({ row, sale: { id, source_ref, exclusion, is_overruled } }) =>
        exclusion && !is_overruled
          ? { row, source_ref, reason: exclusion, header: null, sale_id: id }
          : [],
      ),
    ].sort((a, b) => a.row - b.row);
    const counts = {
      imported: sales.filter(isUsable).length,
      corrected: replaced.size,
      unchanged: outcomes.filter(({ isNew, sale }) => !isNew && isUsable(sale)).length,
      excluded_count: exclusions.length,
      unread: this.reading.unread,
    };
    return { sales, exclusions, counts };
  }

  /** Pairs the rows of one reference with its stored parts, so that no two rows meet in one part. */
  private match(
    identity: string,
    entries: Entry[],
    replaced: Set<SaleRow>,
  ): { row: number; sale: SaleRow; isNew: boolean }[] {
    const stored = (this.namesakes.get(identity) ?? []).sort((a, b) => b.part - a.part);
    let nextPart = (stored[0]?.part ?? -1) + 1;
    const byContent = new Map<string, SaleRow[]>();
    for (const sale of stored) addTo(byContent, sale.content, sale);
    const twins = entries.map(({ content }) => byContent.get(content)?.pop());
    const unmatched = [...byContent.values()].flat();

    const seen = new Set<string>();
    return entries.map(({ sale: read, content }, index) => {
      const isRepeat = seen.has(content);
      seen.add(content);
      const { row, office, is_part_share, place_id, ...fields } = read;
      const twin = twins[index];
      if (twin) return { row, sale: twin, isNew: false };

      const earlier = takeEarlierSelf(read, unmatched);
      if (earlier) replaced.add(earlier);
      const sale: SaleRow = {
        id: timeOrderedId(),
        identity,
        content,
        part: earlier?.part ?? nextPart++,
        location_id: this.tree.at(read).id,
        exclusion: isRepeat ? 'duplicate' : is_part_share ? 'part_share' : null,
        is_overruled: false,
        is_sample: false,
        ...fields,
      };
      if (place_id && this.tree.get(place_id).level === 'neighbourhood')
        sale.location_id = place_id;
      return { row, sale, isNew: true };
    });
  }
}
