import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink, writeFile } from 'node:fs/promises';
import { createConnection, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

// Two processes on one embedded database would lose writes. Each contender listens on a socket of its
// own in the folder and then looks for others, so of any two at least one sees the other. The system
// closes a killed holder's socket at once, and the same socket carries commands to a running server.

export interface FolderLock {
  /** From now on, answers other processes' messages. */
  answerWith: (answer: (message: string) => Promise<string>) => void;
  release: () => Promise<void>;
}

export type LockAttempt =
  | { lock: FolderLock }
  /** The holder's answer; empty if it takes no messages. */
  | { answer: string };

const NOBODY_LISTENS = ['ECONNREFUSED', 'ECONNRESET', 'ENOENT', 'ENOTSOCK'];

async function connectTo(address: string): Promise<Socket | null> {
  const socket = createConnection({ path: address });
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (NOBODY_LISTENS.includes(code ?? '')) return null;
    throw error;
  }
}

async function listenAt(address: string, cleanUp: () => Promise<void>): Promise<FolderLock> {
  let answer = (_message: string): Promise<string> => Promise.resolve('');
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    text(socket.iterator({ destroyOnReturn: false }))
      .then((message) => answer(message))
      .then((reply) => socket.end(reply))
      .catch(() => socket.destroy());
    socket.on('error', () => undefined);
  });
  await once(server.listen(address), 'listening');
  return {
    answerWith: (given) => (answer = given),
    async release() {
      server.close();
      await cleanUp();
    },
  };
}

/** Takes the folder, or else hands `message` to the process that has it. */
export async function lockOrAsk(folder: string, message: string): Promise<LockAttempt> {
  const sockets = join(folder, 'lock');
  await mkdir(sockets, { recursive: true, mode: 0o700 });

  // A socket's path may have only about 100 characters, so it is reached through a short link.
  const scratch = await mkdtemp(join(tmpdir(), 'kvadrat-'));
  await symlink(sockets, join(scratch, 'l'), 'junction');
  const usesPipes = process.platform === 'win32';
  const addressOf = (name: string): string =>
    usesPipes ? `\\\\.\\pipe\\kvadrat-${name}` : join(scratch, 'l', name);
  const forget = (name: string): Promise<void> => rm(join(sockets, name), { force: true });

  try {
    const own = randomBytes(6).toString('hex');
    const lock = await listenAt(addressOf(own), () => forget(own));
    if (usesPipes) await writeFile(join(sockets, own), '');

    for (const name of await readdir(sockets)) {
      if (name === own) continue;
      const holder = await connectTo(addressOf(name));
      if (holder) {
        await lock.release();
        return { answer: await text(holder.end(message)).catch(() => '') };
      }
      await forget(name);
    }
    return { lock };
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** As `lockOrAsk`, but waits out a holder that gives no answer: a command, or a server still starting. */
export async function lockOrAwaitAnswer(folder: string, message: string): Promise<LockAttempt> {
  for (;;) {
    const attempt = await lockOrAsk(folder, message);
    if ('lock' in attempt || attempt.answer) return attempt;
    await setTimeout(randomInt(50, 250));
  }
}
