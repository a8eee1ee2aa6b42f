import { SALE_FIELDS, type ExclusionReason } from '@kvadrat/core/register';

import { isBlank, TableError, type Cell, type Column } from '../../../tables';

/** Why one row is no sale. */
export class Fault {
  constructor(
    readonly reason: ExclusionReason,
    readonly header: string | null = null,
  ) {}
}

export function faultIn({ index, header }: Column, cells: Cell[]): Fault {
  return new Fault(isBlank(cells[index]) ? 'missing_value' : 'invalid_value', header.slice(0, 200));
}

export function lacking(...fields: string[]): TableError {
  const [bs, en] = (['bs', 'en'] as const).map((language) =>
    fields.map((field) => SALE_FIELDS.get(field)?.label[language]).join(' / '),
  );
  return new TableError({
    bs: `Nijedna kolona nije prepoznata kao „${bs}“. Odaberite je ili je tako nazovite.`,
    en: `No column is recognised as "${en}" (${fields.join(' / ')}). Map one to it, or give it that header.`,
  });
}
