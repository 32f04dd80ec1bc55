import { createTransport } from 'nodemailer';
import { CODE_LIFETIME_MINUTES } from '../../../contract/api';
import type { Settings } from '../settings';

/** Nodemailer's defaults run to minutes, and someone is waiting. */
const PATIENCE_MS = 10_000;

export type MailCode = (email: string, code: string) => Promise<void>;

export function createCodeMailer(settings: Settings): MailCode {
  const transport = createTransport({
    url: settings.SMTP_URL,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });

  return async (email, code) => {
    await transport.sendMail({
      from: settings.MAIL_FROM,
      to: email,
      subject: 'Your Hodie sign-in code',
      text: [
        `Your Hodie sign-in code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this email.',
      ].join('\n\n'),
    });
  };
}
