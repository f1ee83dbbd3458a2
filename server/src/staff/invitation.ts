import { isLoopback } from '@rqa/domain/desk-link';
import { ADMIN_ROLE_LABELS } from '@rqa/domain/roles';
import type { InviteBody } from '@rqa/domain/schemas/directory';
import type { AdminCaller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import type { Letter } from '../mail/mailer.ts';

export function invitation(
  { caller, publicUrl, listeningUrl }: Call<AdminCaller>,
  { email, name, role }: InviteBody,
): Letter {
  const address = publicUrl ?? listeningUrl;
  return {
    to: email,
    subject: 'You are invited to Retail Quotation Admin',
    text: [
      `Hello ${name},`,
      `${caller.name} (${caller.email}) has given you access to Retail Quotation Admin. Your role: ${ADMIN_ROLE_LABELS[role]}.`,
      `The app is at\n${address}/app/`,
      isLoopback(address)
        ? `That address works only on the server's own computer. For another device, ask ${caller.name} for the address.`
        : `If the phone app asks for a server address, give it ${address}`,
      `Enter ${email} there, and a sign-in code will be sent to this address.`,
    ].join('\n\n'),
    printed: `Invited ${email}, who can now sign in at ${address}/app/`,
  };
}
