import { ATTRIBUTES } from '@kvadrat/core/catalogue';
import { listingProblems, type ListingStep } from '@kvadrat/core/listings';
import type { Language } from '@kvadrat/core/local';

import type { Answers } from './draft';
import { fieldsOf } from './fields';

const NO_PIN = { bs: 'Označite gdje se nekretnina nalazi.', en: 'Mark where the property is.' };
const ON_SCREEN_ORDER = ['area_m2', ...ATTRIBUTES.map(({ key }) => key), 'title', 'description'];

const nameOf = (path: string): string =>
  path === 'lat' || path === 'lng' ? 'pin' : path.replace('attrs.', '');

/** What stops a step from being left, by field name, the topmost first. */
export function problemsOf(
  answers: Answers,
  step: ListingStep,
  language: Language,
): Record<string, string> {
  if (step === 'location' && !answers.pin) return { pin: NO_PIN[language] };
  // Photos count from the moment that they are chosen; only Publish waits for them.
  const fields = { ...fieldsOf(answers), photos: answers.photos.map(({ id }) => id) };
  return Object.fromEntries(
    Object.entries(listingProblems(fields, language, step))
      .map(([path, message]) => [nameOf(path), message] as const)
      .sort(([a], [b]) => ON_SCREEN_ORDER.indexOf(a) - ON_SCREEN_ORDER.indexOf(b)),
  );
}
