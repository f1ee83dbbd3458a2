import { z } from 'zod';

export const partnerProfile = z.object({
  kind: z.enum(['store', 'unit']),
  /** The key's label, which is the author's name on what it writes. */
  name: z.string(),
  partyId: z.string(),
  partyName: z.string(),
  active: z.boolean(),
  /** The company's, in which "today" is reckoned. */
  timeZone: z.string(),
});
export type PartnerProfile = z.infer<typeof partnerProfile>;
