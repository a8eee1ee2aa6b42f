import { errorReply } from '@kvadrat/core/api';
import { isAxiosError } from 'axios';

import { currentLanguage } from '@/i18n';

const UNREACHABLE = {
  bs: 'Server nije dostupan. Provjerite vezu i pokušajte ponovo.',
  en: 'The server cannot be reached. Check your connection and try again.',
};
const TIMED_OUT = {
  bs: 'Ovo predugo traje. Pokušajte ponovo.',
  en: 'This is taking too long. Try again.',
};
const UNEXPECTED = {
  bs: 'Nešto nije u redu. Pokušajte ponovo.',
  en: 'Something went wrong. Try again.',
};

/** A call that did not succeed, with a message fit to show. `status` is 0 when no reply came. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    readonly status: number,
    readonly code: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function toFailure(error: unknown, hasTimedOut: boolean): RequestFailure {
  const response = isAxiosError(error) ? error.response : undefined;
  const refusal = errorReply.safeParse(response?.data).data?.error;
  if (response && refusal)
    return new RequestFailure(refusal.message, response.status, refusal.code, refusal.fields);
  return hasTimedOut
    ? new RequestFailure(TIMED_OUT[currentLanguage()], 0, 'timeout')
    : new RequestFailure(UNREACHABLE[currentLanguage()], 0, 'unreachable');
}

export function failureMessage(error: unknown): string {
  return error instanceof RequestFailure ? error.message : UNEXPECTED[currentLanguage()];
}
