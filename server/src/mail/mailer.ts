import { setTimeout as sleep } from 'node:timers/promises';
import type { MailDelivery } from '@rqa/domain/schemas/auth';
import { Refusal } from '../core/errors.ts';

export interface Letter {
  to: string;
  subject: string;
  text: string;
  /** The line that the server prints instead when it has no mail server. */
  printed: string;
}

export type Mailer = (letter: Letter) => Promise<MailDelivery>;

/** How long a request waits for the mail server. Sending then goes on without it, well before the app would give up. */
const REQUEST_WAIT_MS = 3000;
const SMTP_TIMEOUT_MS = 60_000;

export function smtpMailer(url: string, from: string, print: (line: string) => void): Mailer {
  const options = {
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  // A repeated request joins the letter that is already on its way.
  const underWay = new Map<string, Promise<'sent'>>();

  return async (letter) => {
    // Imported lazily, so that the server starts sooner.
    const { createTransport } = (await import('nodemailer')).default;
    const { to, subject, text } = letter;
    const key = JSON.stringify(letter);
    const sending =
      underWay.get(key) ??
      createTransport(options)
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .then(() => 'sent' as const)
        .finally(() => underWay.delete(key));
    underWay.set(key, sending);
    try {
      const delivery = await Promise.race([sending, sleep(REQUEST_WAIT_MS, 'slow' as const, { ref: false })]);
      sending.catch((error: Error) => print(`"${subject}" to ${to} failed: ${error.message}`));
      return delivery;
    } catch (cause) {
      const message = 'The mail server did not take the e-mail. Try again in a moment.';
      throw new Refusal(503, 'mail_failed', message, undefined, { cause });
    }
  };
}

export function printingMailer(print: (line: string) => void): Mailer {
  return async (letter) => {
    print(letter.printed);
    return 'printed';
  };
}
