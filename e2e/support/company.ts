import { dateIn, shiftDate } from '@rqa/domain/calendar';
import type { TokenPair } from '@rqa/domain/schemas/auth';
import type { NewStoreBody, NewUnitBody, StaffMember, Store, Unit } from '@rqa/domain/schemas/directory';
import type { PartnerQuotation, QuotationDetail, SubmissionBody } from '@rqa/domain/schemas/quotations';

import { Client } from '../../server/test/support/client.ts';
import { COMPANY_TIME_ZONE, OWNER_EMAIL, type TestServer } from './server.ts';

export type WithApi<Site> = Site & { api: Client };

/** A date this many days from the company's today. */
export function daysFromToday(days: number): string {
  return shiftDate(dateIn(COMPANY_TIME_ZONE, Date.now()), days);
}

/** One test's company. It starts with a super admin and nothing else. */
export class Company {
  /** The super admin, in a sign-in apart from the browser's. */
  admin!: Client;
  private firstStore: Promise<WithApi<Store>> | undefined;

  private constructor(readonly server: TestServer) {}

  static async on(server: TestServer): Promise<Company> {
    const company = new Company(server);
    company.admin = await company.apiFor(OWNER_EMAIL);
    return company;
  }

  tokensFor(email: string): Promise<TokenPair> {
    return this.server.program.signIn(email);
  }

  async apiFor(email: string): Promise<Client> {
    return new Client(this.server.url, (await this.tokensFor(email)).accessToken);
  }

  addAdmin(fields: Partial<Pick<StaffMember, 'email' | 'name' | 'role'>> = {}): Promise<StaffMember> {
    return this.admin.post('/staff', {
      email: 'ravi@example.com',
      name: 'Ravi Shah',
      role: 'admin',
      ...fields,
    });
  }

  addStore(fields: Partial<NewStoreBody> = {}): Promise<WithApi<Store>> {
    return this.addSite(
      '/stores',
      { code: 'S01', name: 'Zaveri Bazaar', city: 'Mumbai', ...fields },
      'Store desk',
    );
  }

  addUnit(fields: Partial<NewUnitBody> = {}): Promise<WithApi<Unit>> {
    const unit = {
      code: 'U01',
      name: 'Surat Works',
      city: 'Surat',
      capabilities: ['jewellery', 'raw_stone'],
    };
    return this.addSite('/units', { ...unit, ...fields }, 'Unit desk');
  }

  /** Store S01, made on first use. */
  store(): Promise<WithApi<Store>> {
    return (this.firstStore ??= this.addStore());
  }

  /** A store submits a quotation: by default S01, for one ring at ₹1,25,000.50. */
  async submit(fields: Partial<SubmissionBody> = {}, store?: WithApi<Store>): Promise<PartnerQuotation> {
    return (store ?? (await this.store())).api.post('/partner/quotations', {
      customerLabel: 'Meera Iyer',
      type: 'jewellery',
      requirements: 'A solitaire ring in 18 carat gold, size 12.',
      requestedDate: daysFromToday(30),
      currency: 'INR',
      lines: [{ description: 'Solitaire ring', quantity: 1, unitPrice: '125000.50', metal: '18K gold' }],
      ...fields,
    });
  }

  /** Opens the quotation and decides it, as the super admin unless another is given. */
  async decide(
    id: string,
    move: 'approve' | 'revise' | 'reject',
    body = {},
    admin = this.admin,
  ): Promise<QuotationDetail> {
    const { updatedAt, lines } = await admin.post(`/quotations/${id}/open`);
    const usual = {
      approve: {},
      reject: { reason: 'Price too low' },
      revise: { lines, note: 'Please confirm' },
    };
    return admin.post(`/quotations/${id}/${move}`, { updatedAt, ...usual[move], ...body });
  }

  /** The store answers a revision request, by default with the admin's lines. */
  async resubmit(id: string, body = {}, store?: WithApi<Store>): Promise<PartnerQuotation> {
    const { api } = store ?? (await this.store());
    const { updatedAt, lines } = await api.get(`/partner/quotations/${id}`);
    return api.post(`/partner/quotations/${id}/resubmit`, {
      updatedAt,
      lines,
      note: 'Customer agrees',
      ...body,
    });
  }

  private async addSite(path: string, fields: object, label: string): Promise<any> {
    const site = await this.admin.post(path, fields);
    const { key } = await this.admin.post(`${path}/${site.id}/keys`, { label });
    return { ...site, api: new Client(this.server.url, key) };
  }
}
