import type { ClientEvent, Route, RouteOutput, ValidInput } from '@kvadrat/core/api';
import type { Language } from '@kvadrat/core/local';
import type { z } from 'zod';

import type { Context } from '../context';

/** Who is asking. */
export interface Viewer {
  id: string;
  sessionId: string;
  isOperator: boolean;
}

export type Authenticate = (ctx: Context, token: string) => Promise<Viewer | null>;

export interface FileReply {
  bytes: Buffer;
  type: string;
  /** A Cache-Control header; the default is not to keep it. */
  cache?: string;
  /** Makes browsers save it under this name. */
  downloadAs?: string;
}

export interface Upload {
  bytes: Buffer;
  name: string;
}

/** Runs the part of a creating route that writes: in a transaction, and once per Idempotency-Key. */
export type Commit<Reply> = (work: (ctx: Context) => Promise<Reply>) => Promise<Reply>;

export type ApiRequest<R extends Route> = ValidInput<R> & {
  ctx: Context;
  language: Language;
  viewer: R['access'] extends 'guest' ? Viewer | null : Viewer;
  /** The client's network address, as far as the configured proxies vouch for it. */
  address: string;
} & (R extends { uploadLimit: number } ? { upload: Upload } : unknown) &
  (R extends { creates: true } ? { commit: Commit<RouteOutput<R>> } : unknown);

export type Handler<R extends Route> = (
  request: ApiRequest<R>,
) => Promise<R['response'] extends 'file' ? FileReply : RouteOutput<R>>;

export type SocketHandler<E extends ClientEvent> = (request: {
  ctx: Context;
  viewer: Viewer;
  language: Language;
  payload: z.output<E['payload']>;
}) => Promise<z.output<E['reply']>>;

/** The title, text and picture that a shared link shows. */
export interface LinkPreview {
  title: string;
  description: string;
  image?: string;
}

export interface Api {
  handle: <R extends Route>(route: R, handler: NoInfer<Handler<R>>) => void;
  handleEvent: <E extends ClientEvent>(event: E, handler: NoInfer<SocketHandler<E>>) => void;
  /** Describes a page of the web app, such as `/listing/:id`, to apps that unfurl links. */
  previewLink: (
    path: string,
    describe: (ctx: Context, params: Record<string, string>) => Promise<LinkPreview | null>,
  ) => void;
}
