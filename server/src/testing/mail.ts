import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/** A real SMTP server on this machine. It refuses addresses that begin with "bounce". */
export async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('bounce') ? new Error(`No mailbox <${address}>`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo[0].address, text: await text(stream) });
      done();
    },
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  afterAll(() => smtp.close());
  return {
    inbox,
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'kvadrat@example.com',
    },
  };
}
