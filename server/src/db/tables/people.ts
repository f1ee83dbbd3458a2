import type { AdminRole } from '@rqa/domain/roles';
import type { Flag } from '../columns.ts';

interface DirectoryRow {
  id: string;
  name: string;
  active: Flag;
  createdAt: number;
  updatedAt: number;
}

export interface AdminRow extends DirectoryRow {
  email: string;
  role: AdminRole;
}

export interface StoreRow extends DirectoryRow {
  code: string;
  city: string;
  /** JSON: the document kinds required for each type of goods. */
  requiredDocuments: string;
}

export interface UnitRow extends DirectoryRow {
  code: string;
  city: string;
  /** JSON: the types of goods it can make. */
  capabilities: string;
}

export type PartyKind = 'store' | 'unit';

export interface PeopleTables {
  admins: AdminRow;
  stores: StoreRow;
  units: UnitRow;
  partnerKeys: {
    id: string;
    partyKind: PartyKind;
    partyId: string;
    label: string;
    hash: string;
    createdAt: number;
    revokedAt: number | null;
  };
  signInCodes: {
    adminId: string;
    /** Rises with each code; only the admin's highest is good. */
    number: number;
    hash: string;
    address: string;
    guessesLeft: number;
    createdAt: number;
  };
  wrongGuesses: { id: string; adminId: string; address: string; createdAt: number };
  /** One row for each device signed in. Removing it ends the sign-in. */
  signIns: { id: string; adminId: string; lastUsedHash: string | null; expiresAt: number };
  refreshTokens: { hash: string; signInId: string; parentHash: string | null; expiresAt: number };
  secrets: { name: string; value: string };
}
