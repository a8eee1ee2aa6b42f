import type { Localized } from '../local';
import type { Deal, PropertyType } from './kinds';

export const GROUP_LABELS = {
  essentials: { bs: 'Osnovno', en: 'Essentials' },
  layout: { bs: 'Raspored i prostorije', en: 'Layout and rooms' },
  building: { bs: 'Objekat', en: 'Building' },
  outside: { bs: 'Okolina i parking', en: 'Outside and parking' },
  equipment: { bs: 'Oprema', en: 'Equipment' },
  utilities: { bs: 'Priključci', en: 'Utilities' },
  security: { bs: 'Sigurnost', en: 'Security' },
  papers: { bs: 'Dokumentacija', en: 'Papers' },
  terms: { bs: 'Uslovi', en: 'Terms' },
} satisfies Record<string, Localized>;
export type AttributeGroup = keyof typeof GROUP_LABELS;

interface Described {
  key: string;
  group: AttributeGroup;
  label: Localized;
  types: readonly PropertyType[];
  deals: readonly Deal[];
  /** Column names in an imported file, besides the key and the labels. */
  headers: readonly string[];
  filter: boolean;
  factor: boolean;
}

export interface NumberAttribute extends Described {
  kind: 'number';
  min: number;
  max: number;
  /** Values are multiples of this; without it any decimal goes. */
  step?: number;
  unit?: string;
  /** Values that people say as a word. */
  words?: ReadonlyMap<number, Localized>;
}

export interface ChoiceAttribute extends Described {
  kind: 'choice';
  options: ReadonlyMap<string, Localized>;
}

export interface YesNoAttribute extends Described {
  kind: 'boolean';
}

export interface DateAttribute extends Described {
  kind: 'date';
}

export type Attribute = NumberAttribute | ChoiceAttribute | YesNoAttribute | DateAttribute;
