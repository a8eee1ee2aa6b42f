import { errorReply, type ClientEvent, type ServerEvent } from '@kvadrat/core/api';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { io } from 'socket.io-client';
import type { z } from 'zod';

import { PATIENCE_MS, RequestFailure, toFailure } from '@/api';
import { sessionToken, useUser } from '@/auth';
import { SERVER_URL } from '@/config';
import { currentLanguage } from '@/i18n';

// It reconnects by itself, with backoff.
const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelayMax: 15_000,
  auth: (send) => send({ token: sessionToken(), language: currentLanguage() }),
});

/** Keeps the socket open while a member is signed in and online. Used once, at the root. */
export function useSocketConnection(): void {
  const userId = useUser()?.id;
  useEffect(() => {
    if (!userId) return undefined;
    const follow = (isOnline: boolean): void =>
      void (isOnline ? socket.connect() : socket.disconnect());
    follow(onlineManager.isOnline());
    const stopFollowing = onlineManager.subscribe(follow);
    return () => {
      stopFollowing();
      socket.disconnect();
    };
  }, [userId]);
}

export function useSocketEvent<E extends ServerEvent>(
  { name }: E,
  listener: (payload: z.output<E['payload']>) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const relay = (payload: unknown): void => hear(payload as z.output<E['payload']>);
    socket.on(name, relay);
    return () => void socket.off(name, relay);
  }, [name]);
}

/** Runs at every connection, the present one included: the moment to fetch what was missed. */
export function useOnConnect(listener: () => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    const relay = (): void => hear();
    socket.on('connect', relay);
    if (socket.connected) relay();
    return () => void socket.off('connect', relay);
  }, []);
}

/** Sends an event and waits for its acknowledgement. It fails as `call` does, and is never queued. */
export async function sendEvent<E extends ClientEvent>(
  event: E,
  payload: z.input<E['payload']>,
): Promise<z.output<E['reply']>> {
  if (!socket.connected) throw toFailure(null, false);
  const reply: unknown = await socket
    .timeout(PATIENCE_MS)
    .emitWithAck(event.name, payload)
    .catch(() => Promise.reject(toFailure(null, socket.connected)));
  const refusal = errorReply.safeParse(reply).data?.error;
  if (refusal) throw new RequestFailure(refusal.message, 400, refusal.code, refusal.fields);
  return reply as z.output<E['reply']>;
}
