import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

// Mail servers and the database quote addresses in their errors.
const withoutAddresses = (text = ''): string =>
  text.replace(/[^\s<>"'(=]+@[^\s<>"')]+/g, '[address]');

/** JSON lines that hold no header, query, body or e-mail address. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err: (error: NodeJS.ErrnoException) => ({
          code: error.code,
          stack: withoutAddresses(error.stack ?? error.message),
        }),
      },
    },
    destination,
  );
}
