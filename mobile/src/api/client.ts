import type { Route, RouteInput, RouteOutput } from '@kvadrat/core/api';
import { create } from 'axios';

import { SERVER_URL } from '@/config';
import { appendFile, type LocalFile } from '@/device/form-file';
import { currentLanguage } from '@/i18n';

import { toFailure } from './failure';

export const PATIENCE_MS = 15_000;

const http = create({ baseURL: `${SERVER_URL}/api`, paramsSerializer: { indexes: null } });

interface SessionLink {
  token: () => string | null;
  onRefused: () => void;
}
let session: SessionLink = { token: () => null, onRefused: () => undefined };

export function connectSession(link: SessionLink): void {
  session = link;
}

/** The server gives media addresses without its own. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? SERVER_URL + url : url;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** The same key on a retry makes the server act once. */
  idempotencyKey?: string;
  file?: LocalFile;
  /** From 0 to 1, as the file goes up. */
  onProgress?: (share: number) => void;
  /** How long nothing may happen before the call is given up. */
  patienceMs?: number;
}

async function bodyOf(body: unknown, file?: LocalFile): Promise<unknown> {
  if (!file) return body;
  const form = new FormData();
  await appendFile(form, file);
  return form;
}

/** Calls a route of the contract. It times out only after a silence, so a slow upload can finish. */
export async function call<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: CallOptions = {},
): Promise<RouteOutput<R>> {
  const {
    params = {},
    query,
    body,
  } = input as { params?: Record<string, string>; query?: object; body?: unknown };
  const { signal, file, onProgress, idempotencyKey, patienceMs = PATIENCE_MS } = options;
  const token = session.token();

  const stop = new AbortController();
  signal?.addEventListener('abort', () => stop.abort());
  let silence: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = (): void => {
    clearTimeout(silence);
    silence = setTimeout(() => stop.abort(), patienceMs);
  };

  try {
    keepWaiting();
    const { data } = await http.request<RouteOutput<R>>({
      method: route.method,
      url: route.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params[name] ?? ''),
      ),
      params: query,
      data: await bodyOf(body, file),
      signal: stop.signal,
      headers: {
        'Accept-Language': currentLanguage(),
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
        'Content-Type': file ? 'multipart/form-data' : 'application/json',
      },
      onUploadProgress:
        file &&
        (({ progress = 0 }) => {
          keepWaiting();
          onProgress?.(progress);
        }),
    });
    return data;
  } catch (error) {
    const failure = toFailure(error, stop.signal.aborted && !signal?.aborted);
    if (failure.status === 401 && token === session.token()) session.onRefused();
    throw failure;
  } finally {
    clearTimeout(silence);
  }
}
