import { attributesFor, type Deal, type Facts, type PropertyType } from '../catalogue';
import type { ListingStep, PhotoRoom } from '../listings';
import type { Localized } from '../local';

interface Offer {
  type: PropertyType;
  deal: Deal;
  facts: Facts;
  /** One for each photo. */
  photo_rooms: (PhotoRoom | null)[];
  /** Whether the text is the seller's own, and not only the suggested one. */
  hasOwnText: boolean;
}

export interface Hint {
  step: ListingStep;
  text: Localized;
}

const GOOD_PHOTO_COUNT = 5;
const MOST_FACTS_NAMED = 3;
const MOST_HINTS = 3;

function morePhotos({ photo_rooms, type }: Offer): Hint | null {
  if (photo_rooms.length >= (type === 'land' ? 2 : GOOD_PHOTO_COUNT)) return null;
  return { step: 'photos', text: { bs: 'Dodajte još fotografija', en: 'Add more photos' } };
}

function missingFacts({ type, deal, facts }: Offer): Hint | null {
  const missing = attributesFor(type, deal)
    .filter(({ group, key }) => group === 'essentials' && !(key in facts))
    .slice(0, MOST_FACTS_NAMED);
  if (missing.length === 0) return null;
  const named = (language: keyof Localized): string =>
    missing.map(({ label }) => label[language].toLowerCase()).join(', ');
  return {
    step: 'facts',
    text: { bs: `Dopunite podatke: ${named('bs')}`, en: `Fill in: ${named('en')}` },
  };
}

function ownText({ hasOwnText }: Offer): Hint | null {
  if (hasOwnText) return null;
  return {
    step: 'description',
    text: {
      bs: 'Opišite okolinu svojim riječima',
      en: 'Describe the surroundings in your own words',
    },
  };
}

function roomTags({ type, photo_rooms }: Offer): Hint | null {
  if (type === 'land' || photo_rooms.length < 2 || photo_rooms.some(Boolean)) return null;
  return {
    step: 'photos',
    text: { bs: 'Označite prostorije na fotografijama', en: 'Tag the rooms in the photos' },
  };
}

/** What would make a listing better, the most useful first. */
export function listingHints(offer: Offer): Hint[] {
  return [morePhotos, missingFacts, ownText, roomTags]
    .flatMap((hint) => hint(offer) ?? [])
    .slice(0, MOST_HINTS);
}
