import type { Page } from '@playwright/test';
import { showDate } from '@rqa/domain/calendar';

import type { Environment } from '../../server/test/support/program.ts';
import { daysFromToday, type Company } from './company.ts';
import { directoryRow } from './office.ts';
import { orderAt, readyToOrder, uploadDocument } from './orders.ts';
import { button, sheet } from './review.ts';
import { OWNER_EMAIL } from './server.ts';

export interface WriteKind {
  /** The audit event that it makes. */
  action: string;
  /** Makes the record. Resolves to the address of its screen, and a text that the device caches with it. */
  prepare(company: Company): Promise<[path: string, cached: string]>;
  /** In place of the usual ones. */
  serverSettings?: Environment;
  /** The button that opens the form, or the steps that do. */
  open?: string | ((page: Page) => Promise<void>);
  /** What is typed, by label. */
  typed?: Record<string, string>;
  /** Choices that are made once, with the typing. */
  choose?(page: Page): Promise<void>;
  confirm: string;
  /** On screen once it is saved. */
  shows: string | RegExp;
}

async function underReview(company: Company): Promise<[string, string]> {
  const { id } = await company.submit();
  await company.admin.post(`/quotations/${id}/open`);
  return [`/app/quotations/${id}`, 'A solitaire ring'];
}

const decided =
  (move: 'approve' | 'revise', closed = false) =>
  async (company: Company): Promise<[string, string]> => {
    const { id, updatedAt } = await company.decide((await company.submit()).id, move);
    if (closed) await company.admin.post(`/quotations/${id}/close`, { updatedAt, reason: 'No answer' });
    return [`/app/quotations/${id}`, 'A solitaire ring'];
  };

async function withDocument(company: Company): Promise<[string, string]> {
  const { id } = await company.submit();
  await company.decide(id, 'approve');
  await uploadDocument((await company.store()).api, id);
  return [`/app/quotations/${id}/documents`, 'receipt.pdf'];
}

const order =
  (stage: Parameters<typeof orderAt>[1]) =>
  async (company: Company): Promise<[string, string]> => {
    const { id } = await orderAt(company, stage, { unit: await company.addUnit() });
    return [`/app/orders/${id}`, 'A solitaire ring'];
  };

const directory =
  (name: string, add: (company: Company) => Promise<{ name: string }>) =>
  async (company: Company): Promise<[string, string]> => [`/app/${name}`, (await add(company)).name];
const stores = directory('stores', (company) => company.store());
const units = directory('units', (company) => company.addUnit());
const staff = directory('staff', (company) => company.addAdmin());
const row = (text: string) => (page: Page) => directoryRow(page, text).tap();

export const WRITE_KINDS: WriteKind[] = [
  {
    action: 'quotation.approve',
    prepare: underReview,
    open: 'Approve',
    confirm: 'Confirm approval',
    shows: 'Approved by',
  },
  {
    action: 'quotation.reject',
    prepare: underReview,
    open: 'Reject',
    typed: { Reason: 'Below cost' },
    confirm: 'Confirm rejection',
    shows: 'Rejected by',
  },
  {
    action: 'quotation.revise',
    prepare: underReview,
    open: 'Revise',
    typed: { 'Unit price, line 1': '120000', Note: 'Gold has fallen' },
    confirm: 'Send revision',
    shows: '₹1,20,000.00',
  },
  {
    action: 'quotation.amend',
    prepare: decided('revise'),
    open: 'Amend',
    typed: { 'Unit price, line 1': '120000', Note: 'Gold has fallen' },
    confirm: 'Send revision',
    shows: '₹1,20,000.00',
  },
  {
    action: 'quotation.close',
    prepare: decided('approve'),
    open: 'Close quotation',
    typed: { Reason: 'Moved away' },
    confirm: 'Confirm closing',
    shows: /^Reopen$/,
  },
  {
    action: 'quotation.reopen',
    prepare: decided('approve', true),
    open: 'Reopen',
    confirm: 'Confirm reopening',
    shows: 'Close quotation',
  },
  {
    action: 'quotation.restart',
    prepare: decided('approve'),
    open: 'Start again',
    typed: { Reason: 'New rates' },
    confirm: 'Make the new quotation',
    shows: /Q-\d+-00002/,
  },
  {
    action: 'quotation.note',
    prepare: underReview,
    open: 'Add note',
    typed: { Note: 'Ask about the stone' },
    confirm: 'Save note',
    shows: 'Ask about the stone',
  },
  { action: 'document.verify', prepare: withDocument, confirm: 'Verify receipt.pdf', shows: /^Verified$/ },
  {
    action: 'document.reject',
    prepare: withDocument,
    open: 'Reject receipt.pdf',
    typed: { Reason: 'Blurred' },
    confirm: 'Confirm rejection',
    shows: /^Rejected$/,
  },
  {
    action: 'order.confirm',
    prepare: async (company) => [
      `/app/quotations/${(await readyToOrder(company)).id}/documents`,
      'receipt.pdf',
    ],
    open: 'Confirm order',
    typed: { 'Promised date': daysFromToday(41) },
    confirm: 'Create order',
    shows: /^(Send to the unit|Open the order)$/,
  },
  {
    action: 'order.assign',
    prepare: order('confirmed'),
    open: 'Assign unit',
    typed: { 'Production due': daysFromToday(12), Instruction: 'Size 12' },
    choose: (page) => page.getByRole('radio', { name: 'Surat Works' }).tap(),
    confirm: 'Send to the unit',
    shows: 'Advance to In production',
  },
  {
    action: 'order.dates',
    prepare: order('assigned'),
    open: 'Change dates',
    typed: { 'Promised date': daysFromToday(41) },
    confirm: 'Save dates',
    shows: showDate(daysFromToday(41)),
  },
  {
    action: 'order.instruct',
    prepare: order('assigned'),
    open: 'Add instruction',
    typed: { Instruction: 'Engrave MI' },
    confirm: 'Send instruction',
    shows: 'Engrave MI',
  },
  {
    action: 'order.advance',
    prepare: order('assigned'),
    open: 'Advance to In production',
    confirm: 'Move to In production',
    shows: 'Advance to Quality check',
  },
  {
    action: 'order.dispatch',
    prepare: order('ready'),
    open: 'Mark dispatched',
    typed: { Carrier: 'Blue Dart' },
    confirm: 'Confirm dispatch',
    shows: 'Mark completed',
  },
  {
    action: 'order.rework',
    prepare: order('qc'),
    open: 'Record rework',
    typed: { Reason: 'Stone is loose' },
    confirm: 'Confirm rework',
    shows: 'Rework, recorded by',
  },
  {
    action: 'order.shipment',
    prepare: order('dispatched'),
    open: 'Correct the shipment',
    typed: { 'Tracking reference': 'SQ4471' },
    confirm: 'Save shipment',
    shows: 'none → SQ4471',
  },
  {
    action: 'order.complete',
    prepare: order('dispatched'),
    open: 'Mark completed',
    confirm: 'Confirm completion',
    shows: /^Completed$/,
  },
  {
    action: 'order.cancel',
    prepare: order('assigned'),
    open: 'Cancel order',
    typed: { Reason: 'Customer withdrew' },
    confirm: 'Confirm cancellation',
    shows: 'Why it was cancelled',
  },
  {
    action: 'store.create',
    prepare: stores,
    open: 'Add store',
    typed: { Code: 'S02', City: 'Delhi', Name: 'Karol Bagh' },
    confirm: 'Save store',
    shows: 'S02 · Delhi',
  },
  {
    action: 'unit.update',
    prepare: units,
    open: row('U01'),
    typed: { City: 'Navsari' },
    confirm: 'Save unit',
    shows: 'U01 · Navsari',
  },
  {
    action: 'staff.invite',
    prepare: staff,
    open: 'Invite admin',
    typed: { 'Work e-mail': 'asha@example.com', Name: 'Asha Mehta' },
    confirm: 'Send invitation',
    shows: 'asha@example.com',
  },
  {
    action: 'staff.update',
    prepare: staff,
    open: row('Ravi'),
    typed: { Name: 'Ravi K. Shah' },
    confirm: 'Save admin',
    shows: 'Ravi K. Shah',
  },
  {
    action: 'key.revoke',
    prepare: async (company) => [`/app/stores/form/${(await company.store()).id}`, 'Zaveri Bazaar'],
    open: 'Revoke Store desk',
    confirm: 'Revoke key',
    shows: /^Revoked /,
  },
  {
    action: 'company.time_zone',
    serverSettings: { TIME_ZONE: undefined },
    prepare: async () => ['/app/settings', OWNER_EMAIL],
    async open(page) {
      await button(page, /^Time zone/).tap();
      await sheet(page).getByRole('searchbox').fill('new york');
      await page.getByRole('radio', { name: 'America/New York' }).tap();
    },
    confirm: 'Save time zone',
    shows: 'America/New_York',
  },
  {
    action: 'company.confirm_access',
    async prepare(company) {
      await company.server.restore(await company.server.backUp());
      company.admin = await company.apiFor(OWNER_EMAIL);
      return ['/app/settings', OWNER_EMAIL];
    },
    open: (page) => button(page, /^Who has access/).tap(),
    confirm: 'Confirm admins and keys',
    shows: /Active admins and live keys|Access has been confirmed/,
  },
  {
    action: 'staff.sign_out',
    prepare: staff,
    async open(page) {
      await directoryRow(page, 'Ravi').tap();
      await page.getByRole('button', { name: 'Sign out everywhere' }).tap();
    },
    confirm: 'Confirm sign-out',
    shows: 'Ravi Shah',
  },
];
