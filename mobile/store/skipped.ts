import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { LIMITS } from '@rqa/domain/limits';

/** The quotations that the admin has passed over, oldest first. They go to the back of the queue until a restart. */
export const skippedSlice = createSlice({
  name: 'skipped',
  initialState: [] as string[],
  reducers: {
    // One page of the queue must always reach past them.
    quotationSkipped: (ids, { payload }: PayloadAction<string>) =>
      [...ids.filter((id) => id !== payload), payload].slice(2 - LIMITS.pageSize),
  },
});

export const { quotationSkipped } = skippedSlice.actions;
