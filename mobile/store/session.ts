import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@rqa/domain/schemas/auth';

import type { AccessLoss } from '@/services/api/renewal';

/** Why nobody is signed in: the admin chose it, the server ended it, or (null) nobody has been yet. */
export type SignOutCause = AccessLoss | 'chosen' | null;

interface SessionState {
  starting: boolean;
  admin: Profile | null;
  cause: SignOutCause;
}

const initialState: SessionState = { starting: true, admin: null, cause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    adminKnown: (_, { payload }: PayloadAction<Profile>) => ({
      starting: false,
      admin: payload,
      cause: null,
    }),
    signedOut: (_, { payload }: PayloadAction<SignOutCause>) => ({
      starting: false,
      admin: null,
      cause: payload,
    }),
  },
});

export const { adminKnown, signedOut } = sessionSlice.actions;
