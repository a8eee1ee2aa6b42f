import type { ErrorReply } from '@kvadrat/core/api';
import { languageFor, type Language } from '@kvadrat/core/local';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, notFound } from '../errors';

export function languageOf(request: FastifyRequest): Language {
  return languageFor(request.headers['accept-language']);
}

export function tooLarge(limit?: number): ApiError {
  const megabytes = limit && Math.round(limit / 2 ** 20);
  return new ApiError(413, 'too_large', {
    bs: megabytes ? `Datoteka može imati najviše ${megabytes} MB.` : 'Zahtjev je prevelik.',
    en: megabytes ? `A file can be at most ${megabytes} MB.` : 'The request is too large.',
  });
}

const DISK_FULL = ['ENOSPC', '53100'];

function asApiError(error: Error & { statusCode?: number; code?: string }): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode === 404) return notFound();
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(400, 'invalid', { bs: 'Zahtjev nije ispravan.', en: error.message });
  }
  if (DISK_FULL.includes(error.code ?? '')) {
    return new ApiError(507, 'disk_full', {
      bs: 'Na serveru nema mjesta, pa ništa nije sačuvano. Pokušajte kasnije.',
      en: "The server's disk is full, so nothing was saved. Try again later.",
    });
  }
  return new ApiError(500, 'server_error', {
    bs: 'Nešto nije u redu kod nas. Pokušajte ponovo.',
    en: 'Something went wrong on our side. Try again.',
  });
}

/** What to tell the caller. A fault of our own is logged, and its details stay there. */
export function failureReply(
  err: Error,
  language: Language,
  log: FastifyBaseLogger,
): { status: number; body: ErrorReply } {
  const { status, code, text, fields } = asApiError(err);
  if (status >= 500 && !(err instanceof ApiError)) log.error({ err }, 'a request failed');

  const worded = Object.entries(fields ?? {}).map(([field, problem]): [string, string] => [
    field,
    typeof problem === 'string' ? problem : problem[language],
  ]);
  return {
    status,
    body: {
      error: { code, message: text[language], fields: fields && Object.fromEntries(worded) },
    },
  };
}

export function sendFailure(err: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = failureReply(err, languageOf(request), request.log);
  void reply.status(status).send(body);
}
