import type { Server as HttpServer } from 'node:http';

import type { ClientEvent, ServerEvent } from '@kvadrat/core/api';
import { languageFor } from '@kvadrat/core/local';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server, type Socket } from 'socket.io';
import type { z } from 'zod';

import type { Context } from './context';
import { notSignedIn, tooOften } from './errors';
import { failureReply } from './http/failures';
import { validated } from './http/input';
import type { Authenticate, SocketHandler, Viewer } from './http/request';

const memberRoom = (userId: string): string => `member:${userId}`;
const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** The members' live connections, on every server process of this database. */
export class Sockets {
  private readonly io = new Server({ serveClient: false, maxHttpBufferSize: 256 * 1024 });
  private readonly handlers = new Map<ClientEvent, SocketHandler<ClientEvent>>();

  /** Call after the commit: a socket cannot take an event back. */
  send<E extends ServerEvent>(userId: string, event: E, payload: z.output<E['payload']>): void {
    this.io.to(memberRoom(userId)).emit(event.name, event.payload.parse(payload));
  }

  endSession(sessionId: string): void {
    this.io.in(sessionRoom(sessionId)).disconnectSockets(true);
  }

  on<E extends ClientEvent>(event: E, handler: SocketHandler<E>): void {
    this.handlers.set(event, handler as SocketHandler<ClientEvent>);
  }

  /** Starts taking connections, and returns what ends them. */
  listen(http: HttpServer, ctx: Context, authenticate: Authenticate): () => Promise<void> {
    const { DATABASE_URL } = ctx.settings;
    const errorHandler = (err: Error): void => ctx.log.warn({ err }, 'the socket relay failed');
    const relay = DATABASE_URL
      ? new pg.Pool({ connectionString: DATABASE_URL, max: 3 }).on('error', errorHandler)
      : null;
    if (relay) this.io.adapter(createAdapter(relay, { errorHandler }));

    this.io.use((socket, next) => {
      authenticate(ctx, String(socket.handshake.auth.token)).then(
        (viewer) => {
          socket.data = viewer;
          next(viewer ? undefined : notSignedIn());
        },
        () => next(new Error('The server is not ready.')),
      );
    });
    this.io.on('connection', (socket) => this.serve(socket, socket.data as Viewer, ctx));
    this.io.attach(http);

    return async () => {
      // Closing the transport, unlike a disconnect, makes clients come back after a restart.
      this.io.engine.close();
      await this.io.sockets.adapter.close();
      await relay?.end();
    };
  }

  private serve(socket: Socket, viewer: Viewer, ctx: Context): void {
    void socket.join([memberRoom(viewer.id), sessionRoom(viewer.sessionId)]);
    const language = languageFor(String(socket.handshake.auth.language));
    const minute = { startedAt: 0, events: 0 };
    // One socket's events are handled in the order sent.
    let previous: Promise<unknown> = Promise.resolve();

    for (const [event, handler] of this.handlers) {
      socket.on(event.name, (given: unknown, acknowledge: unknown) => {
        if (Date.now() - minute.startedAt > 60_000)
          Object.assign(minute, { startedAt: Date.now(), events: 0 });
        const outcome =
          ++minute.events > ctx.settings.rateLimit
            ? Promise.reject(tooOften())
            : previous.then(() =>
                handler({
                  ctx,
                  viewer,
                  language,
                  payload: validated(event.payload, given, language),
                }),
              );
        const answered = outcome
          .then((reply) => event.reply.parse(reply))
          .catch((error: Error) => failureReply(error, language, ctx.log).body)
          .then((reply) => typeof acknowledge === 'function' && acknowledge(reply));
        previous = previous.then(() => answered);
      });
    }
  }
}
