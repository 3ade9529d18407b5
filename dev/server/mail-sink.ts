import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 15_000;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSink {
  smtpUrl: string;
  /** Every message so far, oldest first. */
  receivedMail: readonly ReceivedMail[];
  /** Resolves with the oldest message to `address` that no earlier call has returned. */
  waitForMail: (address: string) => Promise<ReceivedMail>;
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps mail in memory and delivers none. */
export async function startMailSink(onMail?: (mail: ReceivedMail) => void): Promise<MailSink> {
  const receivedMail: ReceivedMail[] = [];
  const returnedMail = new Set<ReceivedMail>();
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
        };
        receivedMail.push(mail);
        onMail?.(mail);
        events.emit('mail');
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.error(`Mail sink: ${error.message}`));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    receivedMail,
    async waitForMail(address) {
      const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
      const findMail = () =>
        receivedMail.find((mail) => mail.to === address && !returnedMail.has(mail));
      let mail = findMail();
      while (!mail) {
        await once(events, 'mail', { signal });
        mail = findMail();
      }
      returnedMail.add(mail);
      return mail;
    },
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}

function findInMail(mail: ReceivedMail, pattern: RegExp): string {
  const match = pattern.exec(mail.text);
  if (!match) throw new Error(`Mail "${mail.subject}" does not match ${String(pattern)}`);
  return match[0];
}

export function getSignInCode(mail: ReceivedMail): string {
  return findInMail(mail, /\b\d{6}\b/);
}

export function getResetLink(mail: ReceivedMail): string {
  return findInMail(mail, /https?:\/\/\S+/);
}
