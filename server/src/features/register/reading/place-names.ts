import { metresBetween } from '@kvadrat/core/geo';
import { fold } from '@kvadrat/core/local';
import type { Place } from '@kvadrat/core/places';

import { isBlank, textOf, type Cell, type Table } from '../../../tables';
import type { PlaceTree } from '../../places';
import { Fault } from './fault';

/** Most exact first. */
export const NAME_FIELDS = ['street', 'neighbourhood', 'cadastral'];
const HOUSE_NUMBER = /[\s,]+(br\.?\s*)?(\d{1,4}\s?\p{L}?(\/\d+)?|b\.?b\.?)$/iu;
const KIND_OF_PLACE = /^(ko|k o|sp|ul|ulica|opcina|opstina|grad) /;
/** Places of one name that lie this close are the same place. */
const SAME_PLACE_M = 1500;

export interface Gazetteer {
  tree: PlaceTree;
  /** The operator's choices: location ids by folded name. */
  chosen: ReadonlyMap<string, string>;
}

function findPlace(
  { tree, chosen }: Gazetteer,
  name: string,
  municipality: string,
): Place | undefined {
  const chosenId = chosen.get(fold(`${name} ${municipality}`));
  if (chosenId && tree.has(chosenId)) return tree.get(chosenId);
  const named = (typed: string): Place[] => [
    ...tree.named(typed),
    ...tree.named(fold(typed).replace(KIND_OF_PLACE, '')),
  ];
  const parents = new Set(named(municipality).map(({ id }) => id));
  // The middle of a whole town says too little about where a sale was.
  const [first, ...others] = named(name).filter(
    ({ id, level }) =>
      level !== 'city' &&
      level !== 'municipality' &&
      (!municipality || tree.lineageOf(id).some((above) => parents.has(above.id))),
  );
  return first && others.every((other) => metresBetween(first, other) < SAME_PLACE_M)
    ? first
    : undefined;
}

/** Places rows by name. `unknown` counts the rows of each name that the operator must map. */
export function placeReader(
  table: Table,
  gazetteer: Gazetteer | undefined,
  unknown: Map<string, number>,
): (cells: Cell[]) => Place | Fault {
  const columns = NAME_FIELDS.flatMap((field) => table.columnOf(field) ?? []);
  const municipalityAt = table.columnOf('municipality')?.index ?? -1;
  const found = new Map<string, Place | undefined>();
  return (cells) => {
    const municipality = isBlank(cells[municipalityAt])
      ? ''
      : textOf(cells[municipalityAt]).slice(0, 200);
    const labels: string[] = [];
    for (const { index, field } of columns) {
      if (isBlank(cells[index])) continue;
      const typed = textOf(cells[index]).slice(0, 200);
      const name = field === 'street' ? typed.replace(HOUSE_NUMBER, '') : typed;
      const label = municipality ? `${name}, ${municipality}` : name;
      if (!found.has(label))
        found.set(label, gazetteer && findPlace(gazetteer, name, municipality));
      const place = found.get(label);
      if (place) return place;
      labels.push(label);
    }
    // After a street comes a wider name, whose mapping places many more rows.
    const label = labels[1] ?? labels[0];
    if (!label)
      return new Fault(
        'missing_value',
        (table.columnOf('lat') ?? table.columnOf('gk_y') ?? columns[0])?.header,
      );
    unknown.set(label, (unknown.get(label) ?? 0) + 1);
    return new Fault('unknown_place');
  };
}
