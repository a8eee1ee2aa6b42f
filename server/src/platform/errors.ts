import type { Localized } from '@kvadrat/core/local';

/** A refusal that the caller can act on. It is sent in the caller's language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: Localized,
    readonly fields?: Record<string, Localized | string>,
  ) {
    super(text.en);
  }
}

/** A fault in what an operator gave a command: shown as its message, with no stack. */
export class InputError extends Error {}

export function invalidField(field: string, text: Localized, code = 'invalid'): ApiError {
  return new ApiError(400, code, text, { [field]: text });
}

export function notFound(text: Localized = { bs: 'Nije pronađeno.', en: 'Not found.' }): ApiError {
  return new ApiError(404, 'not_found', text);
}

export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', {
    bs: 'Prijavite se da nastavite.',
    en: 'Sign in to continue.',
  });
}

export function forbidden(
  text: Localized = { bs: 'Nemate pristup.', en: 'You do not have access to this.' },
): ApiError {
  return new ApiError(403, 'forbidden', text);
}

export function conflict(code: string, text: Localized): ApiError {
  return new ApiError(409, code, text);
}

export function tooOften(
  text: Localized = {
    bs: 'Previše zahtjeva. Pokušajte za minutu.',
    en: 'Too many requests. Try again in a minute.',
  },
  code = 'too_often',
): ApiError {
  return new ApiError(429, code, text);
}
