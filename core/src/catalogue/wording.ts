import { bosnianPlural, formatDay, formatNumber, NO_BREAK, type Language } from '../local';
import type { Attribute } from './attribute';
import { ATTRIBUTES_BY_KEY } from './attributes';
import type { FactValue } from './facts';

const YES = { bs: 'Da', en: 'Yes' };
const NO = { bs: 'Ne', en: 'No' };

/** A fact's value as it stands beside its label. */
export function formatFact(attribute: Attribute, value: FactValue, language: Language): string {
  switch (attribute.kind) {
    case 'boolean':
      return (value ? YES : NO)[language];
    case 'date':
      return formatDay(String(value), language);
    case 'choice':
      return attribute.options.get(String(value))?.[language] ?? String(value);
    case 'number': {
      const word = attribute.words?.get(Number(value))?.[language];
      if (word) return word;
      if (attribute.key.startsWith('year_')) return String(value);
      const figure = formatNumber(Number(value), language);
      return attribute.unit ? `${figure}${NO_BREAK}${attribute.unit}` : figure;
    }
  }
}

function wordFor(key: string, value: number, language: Language): string | undefined {
  const attribute = ATTRIBUTES_BY_KEY.get(key);
  return attribute?.kind === 'number' ? attribute.words?.get(value)?.[language] : undefined;
}

/** "Garsonjera", "2 sobe": understood without a label. */
export function formatRooms(rooms: number, language: Language): string {
  const noun = {
    bs: bosnianPlural(rooms, 'soba', 'sobe', 'soba'),
    en: rooms === 1 ? 'room' : 'rooms',
  };
  const studio = rooms < 1 ? wordFor('rooms', rooms, language) : undefined;
  return studio ?? `${formatNumber(rooms, language)} ${noun[language]}`;
}

/** "Prizemlje", "3. sprat": understood without a label. */
export function formatFloor(floor: number, language: Language): string {
  return (
    wordFor('floor', floor, language) ?? { bs: `${floor}. sprat`, en: `Floor ${floor}` }[language]
  );
}
