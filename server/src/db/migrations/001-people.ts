import { createIndex, createTable, ID, idOf, UNIQUE_TEXT, type Unmigrated } from './frozen/tables.ts';

export async function up(db: Unmigrated): Promise<void> {
  const entry = {
    id: ID,
    name: 'text',
    active: 'integer',
    createdAt: 'integer',
    updatedAt: 'integer',
  } as const;
  await createTable(db, 'admins', { ...entry, email: UNIQUE_TEXT, role: 'text' });
  await createTable(db, 'stores', { ...entry, code: UNIQUE_TEXT, city: 'text', requiredDocuments: 'text' });
  await createTable(db, 'units', { ...entry, code: UNIQUE_TEXT, city: 'text', capabilities: 'text' });

  await createTable(db, 'partnerKeys', {
    id: ID,
    partyKind: 'text',
    partyId: 'text',
    label: 'text',
    hash: UNIQUE_TEXT,
    createdAt: 'integer',
    revokedAt: 'integer?',
  });
  await createIndex(db, 'partnerKeys', ['partyId', 'createdAt', 'id']);

  await createTable(
    db,
    'signInCodes',
    {
      adminId: idOf('admins'),
      number: 'integer',
      hash: 'text',
      address: 'text',
      guessesLeft: 'integer',
      createdAt: 'integer',
    },
    ['adminId', 'number'],
  );
  await createTable(db, 'wrongGuesses', {
    id: ID,
    adminId: idOf('admins'),
    address: 'text',
    createdAt: 'integer',
  });
  await createIndex(db, 'wrongGuesses', ['adminId']);

  await createTable(db, 'signIns', {
    id: ID,
    adminId: idOf('admins'),
    lastUsedHash: 'text?',
    expiresAt: 'integer',
  });
  await createTable(db, 'refreshTokens', {
    hash: ID,
    signInId: 'text',
    parentHash: 'text?',
    expiresAt: 'integer',
  });
  await createIndex(db, 'refreshTokens', ['expiresAt']);

  await createTable(db, 'secrets', { name: ID, value: 'text' });
}
