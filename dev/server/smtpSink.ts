import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { CODE_LENGTH } from '../../contract/api';
import type { Service } from '../../server/src/runService';
import { LOOPBACK } from './loopback';

const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export interface CodeMail {
  from?: string;
  to: string;
  code: string;
}

export interface SmtpSink extends Service {
  url: string;
  lastCode(email: string): string | undefined;
}

/** A mail server that delivers nothing. When `onMail` throws, the mail is refused. */
export async function startSmtpSink(onMail?: (mail: CodeMail) => void): Promise<SmtpSink> {
  const lastCodes = new Map<string, string>();

  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      async function receive() {
        const mail = await simpleParser(stream);
        const code = CODE_PATTERN.exec(mail.text ?? '')?.[0];
        if (!code) throw new Error('The mail holds no sign-in code.');
        for (const { address } of envelope.rcptTo) {
          onMail?.({ from: mail.from?.value[0]?.address, to: address, code });
          lastCodes.set(address, code);
        }
      }
      receive().then(() => done(), done);
    },
  });
  sink.on('error', (error) => console.error(`SMTP sink: ${error.message}`));

  const socket = sink.listen(0, LOOPBACK);
  await once(socket, 'listening');
  return {
    url: `smtp://${LOOPBACK}:${(socket.address() as AddressInfo).port}`,
    lastCode: (email) => lastCodes.get(email),
    stop: () => new Promise((resolve) => sink.close(resolve)),
  };
}
