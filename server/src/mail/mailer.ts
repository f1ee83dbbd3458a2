import { Refusal } from '../core/errors.ts';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** The line that the server prints instead when it has no mail server. */
  printed: string;
}

export type Mailer = (letter: Letter) => Promise<void>;

const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const options = {
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  return async ({ to, subject, text }) => {
    // Imported lazily, so that the server starts sooner.
    const transport = (await import('nodemailer')).default.createTransport(options);
    try {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    } catch (cause) {
      const message = 'The mail server did not take the e-mail. Try again in a moment.';
      throw new Refusal(503, 'mail_failed', message, undefined, { cause });
    }
  };
}

export function printingMailer(print: (line: string) => void): Mailer {
  return async (letter) => print(letter.printed);
}
