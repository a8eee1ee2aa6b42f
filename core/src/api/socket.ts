import type { z } from 'zod';

/** A Socket.IO event that the server sends. */
export interface ServerEvent {
  name: string;
  payload: z.ZodType;
}

/** One that a client sends. It is acknowledged with its `reply`, or with an error as in HTTP. */
export interface ClientEvent extends ServerEvent {
  reply: z.ZodType;
}
