import { z } from 'zod';

import { DOCUMENT_KINDS } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { GOODS_TYPES } from '../quotation-flow.ts';
import { ADMIN_ROLES } from '../roles.ts';
import { countCodePoints } from '../text.ts';
import { mailDelivery } from './auth.ts';
import { boundedList, email, freeText, instant, loadedVersion, requiredText } from './common.ts';

const name = requiredText(LIMITS.label, 'Name required');
const code = freeText(LIMITS.label, 'Code required')
  .trim()
  .toUpperCase()
  .refine(
    (text) => countCodePoints(text) >= 2 && countCodePoints(text) <= 10,
    'A code has 2 to 10 characters',
  );
const MOST_CHOICES = 100;
const choicesFrom = <Value extends string>(values: readonly Value[]): z.ZodType<Value[], Value[]> =>
  boundedList(z.enum(values), MOST_CHOICES, 'choices').overwrite((list) => [...new Set(list)]);
const kinds = choicesFrom(DOCUMENT_KINDS);
const requiredDocuments = z.object({ jewellery: kinds, raw_stone: kinds });
const capabilities = choicesFrom(GOODS_TYPES).refine(
  (list) => list.length > 0,
  'Choose at least one order type',
);
const record = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});
const site = record.extend({ code: z.string(), city: z.string() });

export const DEFAULT_REQUIRED_DOCUMENTS: z.infer<typeof requiredDocuments> = {
  jewellery: ['sales_receipt'],
  raw_stone: ['sales_receipt'],
};

export const store = site.extend({
  requiredDocuments: z.record(z.enum(GOODS_TYPES), z.array(z.enum(DOCUMENT_KINDS))),
});
export type Store = z.infer<typeof store>;
export const newStoreBody = z.object({
  code,
  name,
  city: requiredText(LIMITS.label, 'City required'),
  active: z.boolean().optional(),
  requiredDocuments: requiredDocuments.optional(),
});
export type NewStoreBody = z.infer<typeof newStoreBody>;
export const storePatchBody = newStoreBody.partial().extend(loadedVersion.shape);
export type StorePatchBody = z.infer<typeof storePatchBody>;

export const unit = site.extend({ capabilities: z.array(z.enum(GOODS_TYPES)) });
export type Unit = z.infer<typeof unit>;
export const newUnitBody = z.object({
  code,
  name,
  city: freeText(LIMITS.label).trim().optional(),
  active: z.boolean().optional(),
  capabilities,
});
export type NewUnitBody = z.infer<typeof newUnitBody>;
export const unitPatchBody = newUnitBody.partial().extend(loadedVersion.shape);
export type UnitPatchBody = z.infer<typeof unitPatchBody>;

export const staffMember = record.extend({ email: z.string(), role: z.enum(ADMIN_ROLES) });
export type StaffMember = z.infer<typeof staffMember>;
/** A repeat sends no mail, and so has no `delivery`. */
export const invitedMember = staffMember.extend({ delivery: mailDelivery.optional() });
export type InvitedMember = z.infer<typeof invitedMember>;
export const inviteBody = z.object({ email, name, role: z.enum(ADMIN_ROLES).default('admin') });
export type InviteBody = z.infer<typeof inviteBody>;
export const staffPatchBody = loadedVersion.extend({
  name: name.optional(),
  role: z.enum(ADMIN_ROLES).optional(),
  active: z.boolean().optional(),
});
export type StaffPatchBody = z.infer<typeof staffPatchBody>;

export const partnerKey = z.object({
  id: z.string(),
  label: z.string(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});
export type PartnerKey = z.infer<typeof partnerKey>;
export const newKeyBody = z.object({ label: requiredText(LIMITS.label, 'Label required') });
export const issuedKey = partnerKey.extend({
  key: z.string(),
  /** The address for its desk link, if the server has been given one. */
  publicUrl: z.string().nullable(),
});
export type IssuedKey = z.infer<typeof issuedKey>;
