import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<unknown>;
}

export function createMailer(config: ServerConfig): Mailer {
  return createTransport(
    {
      url: config.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: config.MAIL_FROM },
  );
}
