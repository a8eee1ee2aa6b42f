import type { z } from 'zod';

import { formatNumber, type Language, type Localized } from '../local';

/** Gives a `refine` its message in every language. */
export function saying(message: Localized): { params: { message: Localized } } {
  return { params: { message } };
}

const REQUIRED = { bs: 'Ovo polje je obavezno.', en: 'This field is required.' };
const INVALID = { bs: 'Vrijednost nije ispravna.', en: 'This value is not valid.' };

const COUNTED: Partial<Record<string, Localized>> = {
  string: { bs: 'Broj znakova', en: 'The number of characters' },
  array: { bs: 'Broj stavki', en: 'The number of items' },
};

function describeLimit(origin: string, limit: number | bigint, relation: Localized): Localized {
  const subject = COUNTED[origin] ?? { bs: 'Vrijednost', en: 'The value' };
  return {
    bs: `${subject.bs} ${relation.bs} ${formatNumber(Number(limit), 'bs')}.`,
    en: `${subject.en} ${relation.en} ${formatNumber(Number(limit), 'en')}.`,
  };
}

function describe(issue: z.core.$ZodRawIssue): Localized {
  if (issue.code === 'custom') return (issue.params?.message as Localized | undefined) ?? INVALID;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'too_small':
      return describeLimit(
        issue.origin,
        issue.minimum,
        issue.inclusive
          ? { bs: 'mora biti najmanje', en: 'must be at least' }
          : { bs: 'mora biti iznad', en: 'must be above' },
      );
    case 'too_big':
      return describeLimit(issue.origin, issue.maximum, {
        bs: 'može biti najviše',
        en: 'can be at most',
      });
    case 'invalid_type':
      if (issue.expected === 'int')
        return { bs: 'Unesite cijeli broj.', en: 'Enter a whole number.' };
      return issue.expected === 'number' ? { bs: 'Unesite broj.', en: 'Enter a number.' } : INVALID;
    case 'invalid_format':
      return issue.format === 'email'
        ? { bs: 'Unesite ispravnu e-mail adresu.', en: 'Enter a valid e-mail address.' }
        : INVALID;
    case 'invalid_value': {
      const allowed = issue.values.map(String).join(', ');
      return { bs: `Odaberite jedno od: ${allowed}.`, en: `Choose one of: ${allowed}.` };
    }
    case 'unrecognized_keys':
      return { bs: 'Nepoznato polje.', en: 'Unknown field.' };
    default:
      return INVALID;
  }
}

/** Parse options that word every problem for a person, alike in a form and in a reply. */
export function inLanguage(language: Language): { error: z.core.$ZodErrorMap } {
  return { error: (issue) => describe(issue)[language] };
}

/** The first problem of each field, by its dotted path. */
export function fieldProblems(error: z.ZodError): Record<string, string> {
  const problems = error.issues.flatMap((issue) => {
    const paths =
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => [...issue.path, key])
        : [issue.path];
    return paths.map((path): [string, string] => [path.join('.') || 'body', issue.message]);
  });
  return Object.fromEntries(problems.reverse());
}
