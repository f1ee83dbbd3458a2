import { z } from 'zod';

import { ADMIN_ROLES, type AdminRole } from '../roles.ts';
import { toAsciiDigits, withoutInvisibles } from '../text.ts';
import { email } from './common.ts';

export const signInCode = z
  .string('Enter the six-digit code')
  .overwrite((typed) => toAsciiDigits(withoutInvisibles(typed)).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code');

export const codeRequestBody = z.object({ email });
/** `slow`: the mail server has neither taken nor refused it yet. `printed`: there is no mail server. */
export const mailDelivery = z.enum(['sent', 'slow', 'printed']);
export type MailDelivery = z.infer<typeof mailDelivery>;
export const codeReceipt = z.object({ delivery: mailDelivery });
export type CodeReceipt = z.infer<typeof codeReceipt>;
export const verifyBody = z.object({
  email,
  code: signInCode,
  /** The device's. A new company takes its first super admin's. */
  timeZone: z.string().max(100).optional(),
});
export const refreshBody = z.object({ refreshToken: z.string().max(200) });

export const tokenPair = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPair>;

export interface AccessClaims {
  sub: string;
  role: AdminRole;
  /** The sign-in's id. */
  sid: string;
  exp: number;
}

export const profile = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ADMIN_ROLES),
  /** The company's, in which "today" is reckoned. */
  timeZone: z.string(),
  /** For a super admin: the keys and admins have not been confirmed since a restore. */
  accessUnconfirmed: z.boolean().optional(),
});
export type Profile = z.infer<typeof profile>;
