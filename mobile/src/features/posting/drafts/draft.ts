import type { Deal, FactValue, PropertyType } from '@kvadrat/core/catalogue';
import type { Point } from '@kvadrat/core/geo';
import { LISTING_STEPS, type ListingStep, type PhotoRoom } from '@kvadrat/core/listings';

export type Step = ListingStep | 'preview';
export const STEPS: Step[] = [...LISTING_STEPS, 'preview'];

export interface DraftPhoto {
  id: string;
  room: PhotoRoom | null;
  /** Its name among the device's kept files. A photo added elsewhere has only a `url`. */
  file?: string;
  /** `unread` is a file that this device cannot open, and only the server can. */
  form?: 'original' | 'prepared' | 'unread';
  url?: string;
  fingerprint?: string;
  blurhash?: string;
}

/** What the seller has said so far. A number is NaN while its field holds no number. */
export interface Answers {
  deal: Deal;
  type: PropertyType;
  pin: Point | null;
  /** Null lets the pin decide. */
  location_id: string | null;
  exact_location: boolean;
  area_m2: number | null;
  /** Those of another type are kept, for a change of mind, but never shown or sent. */
  facts: Record<string, FactValue | null>;
  photos: DraftPhoto[];
  /** Null stands for the suggested text, which then follows the facts. */
  title: string | null;
  description: string | null;
  price_bam: number | null;
  price_unusual: boolean;
}

export interface Draft {
  /** Becomes the listing's id. */
  id: string;
  answers: Answers;
  step: Step;
  edited_at: string;
  /** The `edited_at` that the server is known to have. */
  synced_at?: string;
  /** Deleted here, with the server yet to be told. */
  isDiscarded?: boolean;
  /** For an edit: the published listing as it was opened. Edits stay on the device. */
  published?: { version: number; answers: Answers };
}

export const NO_ANSWERS: Answers = {
  deal: 'sale',
  type: 'flat',
  pin: null,
  location_id: null,
  exact_location: false,
  area_m2: null,
  facts: {},
  photos: [],
  title: null,
  description: null,
  price_bam: null,
  price_unusual: false,
};

function changedEntries<Values extends object>(before: Values, after: Values): Partial<Values> {
  const written = (value: unknown): string => JSON.stringify(value ?? null);
  return Object.fromEntries(
    Object.entries(after).filter(
      ([key, value]) => written(value) !== written(before[key as keyof Values]),
    ),
  ) as Partial<Values>;
}

/** Whether there is anything to lose. Choosing a type alone makes no draft. */
export function holdsWork({ answers, published, isDiscarded, synced_at }: Draft): boolean {
  const start = published?.answers ?? { ...NO_ANSWERS, type: answers.type, deal: answers.deal };
  return (
    !isDiscarded && (Boolean(synced_at) || Object.keys(changedEntries(start, answers)).length > 0)
  );
}

/** Carries what was changed between `opened` and `mine` over to a newer copy. */
export function withChanges(latest: Answers, opened: Answers, mine: Answers): Answers {
  const facts = { ...latest.facts, ...changedEntries(opened.facts, mine.facts) };
  return { ...latest, ...changedEntries(opened, mine), facts: facts as Answers['facts'] };
}
