import {
  ATTRIBUTES_BY_KEY,
  formatFact,
  formatFloor,
  formatRooms,
  joinFacts,
  TYPE_LABELS,
  type PropertyType,
} from '@kvadrat/core/catalogue';
import { formatArea, type Language } from '@kvadrat/core/local';

import type { IconName } from '@/ui';

import type { ShownListing } from './shown';

export interface KeyFact {
  icon: IconName;
  /** Understood without a label. */
  text: string;
}

const MOST_KEY_FACTS = 4;

const TYPE_ICONS: Record<PropertyType, IconName> = {
  flat: 'business-outline',
  house: 'home-outline',
  commercial: 'storefront-outline',
  land: 'map-outline',
};

/** The few facts that a buyer reads first. */
export function keyFacts(listing: ShownListing, language: Language): KeyFact[] {
  const { type, area_m2, rooms, floor } = listing;
  const facts = joinFacts(listing);
  const worded = (key: string, isLabelled = false): string | undefined => {
    const [attribute, value] = [ATTRIBUTES_BY_KEY.get(key), facts[key]];
    if (!attribute || !value) return undefined;
    const text = formatFact(attribute, value, language);
    return isLabelled ? `${attribute.label[language]} ${text}` : text;
  };
  const candidates: [IconName, string | undefined][] = [
    [TYPE_ICONS[type], TYPE_LABELS[type][language]],
    ['resize-outline', formatArea(area_m2, language)],
    ['bed-outline', rooms === null ? undefined : formatRooms(rooms, language)],
    ['layers-outline', floor === null ? undefined : formatFloor(floor, language)],
    ['leaf-outline', worded('lot_m2', true)],
    ['leaf-outline', worded('land_use')],
    ['briefcase-outline', worded('premises_use')],
  ];
  return candidates
    .flatMap(([icon, text]) => (text ? { icon, text } : []))
    .slice(0, MOST_KEY_FACTS);
}
