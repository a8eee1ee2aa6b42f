import { createTransport } from 'nodemailer';

import type { Settings } from './settings';

export interface Mailer {
  send: (mail: { to: string; subject: string; text: string }) => Promise<void>;
}

// Under the app's own 15 s, so that it hears why mail failed.
const PATIENCE_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    },
    { from: MAIL_FROM },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
