import { applicableFacts, joinFacts, splitFacts, type Facts } from '@kvadrat/core/catalogue';
import { COUNTRY_CENTRE } from '@kvadrat/core/geo';
import type { DraftFields, Listing, ListingFields } from '@kvadrat/core/listings';
import type { Language } from '@kvadrat/core/local';
import type { Place } from '@kvadrat/core/places';
import { suggestDescription, suggestTitle } from '@kvadrat/core/posting';

import type { ShownListing } from '@/features/listings';

import { NO_ANSWERS, type Answers } from './draft';

export const factsOf = ({ facts, type, deal }: Answers): Facts =>
  applicableFacts(facts, type, deal);

export interface Texts {
  title: string;
  description: string;
}

export function suggestedTexts(
  answers: Answers,
  place: Place | undefined,
  language: Language,
): Texts {
  const property = { ...answers, facts: factsOf(answers), place };
  return {
    title: suggestTitle(property, language),
    description: suggestDescription(property, language),
  };
}

export function textsOf(answers: Answers, place: Place | undefined, language: Language): Texts {
  const suggested = suggestedTexts(answers, place, language);
  return {
    title: answers.title ?? suggested.title,
    description: answers.description ?? suggested.description,
  };
}

/** The answers by the contract's names. Only the photos that have been uploaded are in it. */
export function fieldsOf(answers: Answers): Partial<ListingFields> {
  const uploaded = answers.photos.filter(({ url }) => url);
  return {
    deal: answers.deal,
    type: answers.type,
    ...answers.pin,
    location_id: answers.location_id ?? undefined,
    exact_location: answers.exact_location,
    area_m2: answers.area_m2 ?? undefined,
    ...splitFacts(factsOf(answers)),
    photos: uploaded.flatMap(({ url }) => url ?? []),
    photo_rooms: uploaded.map(({ room }) => room),
    title: answers.title ?? undefined,
    description: answers.description ?? undefined,
    price_bam: answers.price_bam ?? undefined,
    price_unusual: answers.price_unusual,
  };
}

/** The answers as the detail view takes them, with blanks for what is not known yet. */
export function shownOf(answers: Answers): ShownListing {
  const { deal, type, pin, exact_location, area_m2, price_bam } = answers;
  return {
    deal,
    type,
    exact_location,
    ...(pin ?? COUNTRY_CENTRE),
    area_m2: area_m2 || 0,
    price_bam: price_bam || 0,
    photos: [],
    ...splitFacts(factsOf(answers)),
  };
}

/** A photo's address without the signature, which differs from reply to reply. */
export const unsigned = (url: string): string => url.replace(/\?.*/, '');

export function answersOf(fields: DraftFields): Answers {
  const { lat, lng, photos = [] } = fields;
  return {
    deal: fields.deal ?? NO_ANSWERS.deal,
    type: fields.type ?? NO_ANSWERS.type,
    pin: lat === undefined || lng === undefined ? null : { lat, lng },
    location_id: fields.location_id ?? null,
    exact_location: fields.exact_location ?? false,
    area_m2: fields.area_m2 ?? null,
    facts: joinFacts(fields),
    photos: photos.map((url, index) => ({
      id: `${index}:${unsigned(url)}`,
      url,
      room: fields.photo_rooms?.[index] ?? null,
    })),
    title: fields.title ?? null,
    description: fields.description ?? null,
    price_bam: fields.price_bam ?? null,
    price_unusual: fields.price_unusual ?? false,
  };
}

/** A text that was published as suggested goes on following the facts, and so never names an old area. */
export function answersOfListing(
  listing: Listing,
  price_unusual: boolean,
  language: Language,
): Answers {
  const answers = answersOf({ ...listing, price_unusual });
  const suggested = suggestedTexts(answers, listing.place, language);
  return {
    ...answers,
    photos: answers.photos.map((photo, index) => ({
      ...photo,
      blurhash: listing.photo_blurhashes[index],
    })),
    title: listing.title === suggested.title ? null : listing.title,
    description: listing.description === suggested.description ? null : listing.description,
  };
}
