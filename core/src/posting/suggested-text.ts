import {
  ATTRIBUTES_BY_KEY,
  formatRooms,
  TYPE_LABELS,
  type Deal,
  type Facts,
  type PropertyType,
} from '../catalogue';
import { bosnianPlural, formatArea, formatNumber, type Language, type Localized } from '../local';
import { fullPlaceName, type Place } from '../places';
import { AMENITIES, CONDITIONS, HEATING, LAND_USES, OFFERS, REMARKS } from './phrases';

export interface Described {
  type: PropertyType;
  deal: Deal;
  area_m2: number | null;
  facts: Facts;
  place?: Place;
}

const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);

/** "dvosoban stan", "kuća", "građevinsko zemljište". */
function kindOf({ type, facts: { rooms, land_use } }: Described): Localized {
  const plain = { bs: TYPE_LABELS[type].bs.toLowerCase(), en: TYPE_LABELS[type].en.toLowerCase() };
  if (type === 'land') return LAND_USES[String(land_use)] ?? plain;
  if (type === 'commercial') return { ...plain, en: 'commercial premises' };
  if (type === 'house' || typeof rooms !== 'number') return plain;
  if (rooms < 1) return { bs: 'garsonjera', en: 'studio flat' };
  const attribute = ATTRIBUTES_BY_KEY.get('rooms');
  const word = attribute?.kind === 'number' ? attribute.words?.get(rooms)?.bs : undefined;
  return { bs: `${word?.toLowerCase() ?? 'višesoban'} stan`, en: `${rooms}-room flat` };
}

export function suggestTitle(property: Described, language: Language): string {
  const { area_m2, place, deal } = property;
  const byTheDay = deal === 'short_stay' ? { bs: ' na dan', en: ' for short stays' }[language] : '';
  const kind = capitalised(kindOf(property)[language]) + byTheDay;
  return [kind, area_m2 && formatArea(area_m2, language), place?.name].filter(Boolean).join(', ');
}

// Place names stay in the nominative, after "naselju" or a colon: their cases cannot be derived.
function opening(property: Described): Localized {
  const { deal, area_m2, place } = property;
  const kind = kindOf(property);
  const bs = `${OFFERS[deal].bs} ${kind.bs}${area_m2 ? ` površine ${formatArea(area_m2, 'bs')}` : ''}`;
  const en = `${capitalised(kind.en)}${area_m2 ? ` of ${formatArea(area_m2, 'en')}` : ''} ${OFFERS[deal].en}`;
  if (!place) return { bs: `${bs}.`, en: `${en}.` };
  const where = fullPlaceName(place);
  return {
    bs:
      place.level === 'neighbourhood' ? `${bs} u naselju ${where}.` : `${bs}. Lokacija: ${where}.`,
    en: `${en} in ${where}.`,
  };
}

function floorSentence({ facts: { floor, total_floors } }: Described): Localized | undefined {
  if (typeof floor !== 'number') return undefined;
  if (floor < -1) return { bs: 'Nalazi se u podzemnoj etaži.', en: 'It is below ground.' };
  if (floor < 0) return { bs: 'Nalazi se u suterenu.', en: 'It is in the semi-basement.' };
  if (floor === 0) return { bs: 'Nalazi se u prizemlju.', en: 'It is on the ground floor.' };
  const top = Number.isInteger(total_floors) && total_floors;
  return {
    bs: `Nalazi se na ${floor}. spratu${top ? ` od ukupno ${top}` : ''}.`,
    en: `It is on floor ${floor}${top ? ` of ${top}` : ''}.`,
  };
}

function plotSentence({ facts: { lot_m2 } }: Described): Localized | undefined {
  if (typeof lot_m2 !== 'number' || lot_m2 === 0) return undefined;
  return {
    bs: `Okućnica ima ${formatArea(lot_m2, 'bs')}.`,
    en: `The plot is ${formatArea(lot_m2, 'en')}.`,
  };
}

function yearSentence({
  type,
  facts: { year_built, under_construction },
}: Described): Localized | undefined {
  if (under_construction) return { bs: 'Objekat je u izgradnji.', en: 'It is under construction.' };
  if (!year_built) return undefined;
  return {
    bs: `${type === 'house' ? 'Kuća' : 'Zgrada'} je izgrađena ${year_built}. godine.`,
    en: `It was built in ${year_built}.`,
  };
}

function amenitySentence({ type, facts }: Described): Localized | undefined {
  const owned = Object.entries(AMENITIES).flatMap(([key, name]) => (facts[key] ? [name] : []));
  const { rooms } = facts;
  if (type !== 'flat' && typeof rooms === 'number' && rooms >= 1)
    owned.unshift({
      bs: `${formatNumber(rooms, 'bs')} ${bosnianPlural(rooms, 'sobu', 'sobe', 'soba')}`,
      en: formatRooms(rooms, 'en'),
    });
  const last = owned.pop();
  if (!last) return undefined;
  const listed = (language: Language, and: string): string =>
    [owned.map((name) => name[language]).join(', '), last[language]].filter(Boolean).join(and);
  return { bs: `Ima ${listed('bs', ' i ')}.`, en: `It has ${listed('en', ' and ')}.` };
}

function guestSentence({ facts: { max_guests: guests } }: Described): Localized | undefined {
  if (typeof guests !== 'number') return undefined;
  return {
    bs: `Prima ${guests} ${bosnianPlural(guests, 'gosta', 'gosta', 'gostiju')}.`,
    en: `It sleeps ${guests}.`,
  };
}

/** Says only what the facts say, as a start for the seller's own words. */
export function suggestDescription(property: Described, language: Language): string {
  const { facts } = property;
  const paragraphs = [
    [
      opening(property),
      floorSentence(property),
      plotSentence(property),
      yearSentence(property),
      CONDITIONS[String(facts.condition)],
    ],
    [amenitySentence(property), HEATING[String(facts.heating)], guestSentence(property)],
    Object.entries(REMARKS).map(([key, remark]) => (facts[key] ? remark : undefined)),
  ];
  return paragraphs
    .map((sentences) => sentences.flatMap((sentence) => sentence?.[language] ?? []).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
