import { setImmediate } from 'node:timers/promises';

import { fieldProblems, inLanguage, type Route } from '@kvadrat/core/api';
import type { Language } from '@kvadrat/core/local';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type {} from '@fastify/multipart';
import { ApiError, invalidField, notFound } from '../errors';
import { tooLarge } from './failures';
import type { Upload } from './request';

const NO_FILE = {
  bs: 'Pošaljite datoteku u polju "file".',
  en: 'Send the file as the multipart field "file".',
};

/** Pauses after each chunk, so that many fast uploads at once do not hold up other requests. */
async function readInTurns(chunks: AsyncIterable<Buffer>): Promise<Buffer> {
  const read: Buffer[] = [];
  for await (const chunk of chunks) read.push(await setImmediate(chunk));
  return Buffer.concat(read);
}

async function readUpload(request: FastifyRequest, limit: number): Promise<Upload> {
  const allowanceForHeaders = 64 * 1024;
  if (Number(request.headers['content-length']) > limit + allowanceForHeaders)
    throw tooLarge(limit);
  try {
    const part = await request.file({ limits: { fileSize: limit }, throwFileSizeLimit: false });
    if (!part) throw invalidField('file', NO_FILE);
    const bytes = await readInTurns(part.file);
    if (part.file.truncated) throw tooLarge(limit);
    return { bytes, name: part.filename.replaceAll('\0', '').slice(0, 200) };
  } catch (error) {
    throw error instanceof ApiError ? error : invalidField('file', NO_FILE);
  }
}

export function validated(
  schema: z.ZodType | undefined,
  given: unknown,
  language: Language,
): unknown {
  const result = schema?.safeParse(given ?? {}, inLanguage(language));
  if (!result?.error) return result?.data;
  const fields = fieldProblems(result.error);
  const names = Object.keys(fields).join(', ');
  throw new ApiError(
    400,
    'invalid',
    { bs: 'Provjerite unesene podatke.', en: `Check these fields: ${names}.` },
    fields,
  );
}

export interface Input {
  params: unknown;
  query: unknown;
  body: unknown;
  upload?: Upload;
}

export async function readInput(
  route: Route,
  request: FastifyRequest,
  language: Language,
): Promise<Input> {
  const params = route.params?.safeParse(request.params);
  if (params?.error) throw notFound();
  return {
    params: params?.data,
    query: validated(route.query, request.query, language),
    body: validated(route.body, request.body, language),
    upload: route.uploadLimit ? await readUpload(request, route.uploadLimit) : undefined,
  };
}
