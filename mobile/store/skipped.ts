import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LIMITS } from '@rqa/domain/limits';

/** The quotations that the admin has passed over, oldest first. They come last until decided, or until a restart. */
export const skippedSlice = createSlice({
  name: 'skipped',
  initialState: [] as string[],
  reducers: {
    quotationSkipped: (ids, { payload }: PayloadAction<string>) =>
      [...ids.filter((id) => id !== payload), payload].slice(-LIMITS.skipped),
    quotationLeftQueue: (ids, { payload }: PayloadAction<string>) =>
      ids.includes(payload) ? ids.filter((id) => id !== payload) : ids,
  },
});

export const { quotationSkipped, quotationLeftQueue } = skippedSlice.actions;
