import { fieldProblems, inLanguage } from '../api';
import { applicableFacts, joinFacts, type Facts } from '../catalogue';
import { isInCountry, OUTSIDE_COUNTRY } from '../geo';
import { sarajevoDay, type Day, type Language, type Localized } from '../local';
import { listingFields, type ListingFields } from './fields';

const YEARS_TO_FINISH_BUILDING = 5;

interface FactRule {
  key: string;
  /** An unknown fact is NaN, so that every comparison with it is false. */
  isBroken: (fact: (key: string) => number, thisYear: number) => boolean;
  message: Localized;
}

const FACT_RULES: FactRule[] = [
  {
    key: 'floor',
    isBroken: (fact) =>
      fact('floor') > Math.ceil(fact('total_floors')) + (fact('attic') === 1 ? 1 : 0),
    message: {
      bs: 'Sprat ne može biti veći od ukupnog broja spratova.',
      en: 'The floor cannot be above the top of the building.',
    },
  },
  {
    key: 'bedrooms',
    isBroken: (fact) => fact('bedrooms') > Math.ceil(fact('rooms')),
    message: {
      bs: 'Spavaćih soba ne može biti više od ukupnog broja soba.',
      en: 'There cannot be more bedrooms than rooms.',
    },
  },
  {
    key: 'year_built',
    isBroken: (fact, thisYear) => fact('year_built') > thisYear + YEARS_TO_FINISH_BUILDING,
    message: {
      bs: 'Godina izgradnje je predaleko u budućnosti.',
      en: 'The year built is too far in the future.',
    },
  },
  {
    key: 'year_renovated',
    isBroken: (fact) => fact('year_renovated') < fact('year_built'),
    message: {
      bs: 'Renoviranje ne može biti prije izgradnje.',
      en: 'A renovation cannot come before the year built.',
    },
  },
  {
    key: 'year_renovated',
    isBroken: (fact, thisYear) => fact('year_renovated') > thisYear,
    message: {
      bs: 'Godina renoviranja ne može biti u budućnosti.',
      en: 'The year renovated cannot be in the future.',
    },
  },
];

/** Facts that contradict each other or the calendar, by attribute key. */
export function factConflicts(
  facts: Facts,
  today: Day = sarajevoDay(new Date()),
): Record<string, Localized> {
  const thisYear = Number(today.slice(0, 4));
  const broken = FACT_RULES.filter(({ isBroken }) =>
    isBroken((key) => Number(facts[key]), thisYear),
  );
  return Object.fromEntries(broken.map(({ key, message }) => [key, message]));
}

/** What is wrong between fields, by the path of the field to correct. */
export function listingConflicts(
  values: Partial<ListingFields>,
  today?: Day,
): Record<string, Localized> {
  const { type, deal, lat, lng } = values;
  const facts = type && deal ? applicableFacts(joinFacts(values), type, deal) : {};
  const conflicts = Object.entries(factConflicts(facts, today)).map(
    ([key, message]): [string, Localized] => [
      key in listingFields.shape ? key : `attrs.${key}`,
      message,
    ],
  );
  if (lat !== undefined && lng !== undefined && !isInCountry({ lat, lng }))
    conflicts.push(['lat', OUTSIDE_COUNTRY]);
  return Object.fromEntries(conflicts);
}

export const STEP_FIELDS = {
  type: ['deal', 'type'],
  location: ['lat', 'lng', 'location_id', 'exact_location'],
  facts: ['area_m2', 'rooms', 'floor', 'heating', 'parking', 'balcony', 'lift', 'attrs'],
  photos: ['photos', 'photo_rooms'],
  description: ['title', 'description'],
  price: ['price_bam', 'price_unusual'],
} satisfies Record<string, (keyof ListingFields)[]>;
export type ListingStep = keyof typeof STEP_FIELDS;
export const LISTING_STEPS = Object.keys(STEP_FIELDS) as ListingStep[];

/** The step that asks for a field, given its path: `floor` or `attrs.year_built`. */
export function stepOfField(path: string): ListingStep | undefined {
  const [field] = path.split('.');
  return LISTING_STEPS.find((step) => STEP_FIELDS[step].some((each) => each === field));
}

/** Every broken rule by field path, worded as the server words it; with `step`, only that step's. */
export function listingProblems(
  values: Partial<ListingFields>,
  language: Language,
  step?: ListingStep,
): Record<string, string> {
  const { error } = listingFields.safeParse(values, inLanguage(language));
  const problems = [
    ...Object.entries(listingConflicts(values)).map(
      ([path, message]) => [path, message[language]] as const,
    ),
    ...Object.entries(error ? fieldProblems(error) : {}),
  ];
  return Object.fromEntries(problems.filter(([path]) => !step || stepOfField(path) === step));
}
