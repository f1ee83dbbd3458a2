import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertCategory } from '@rqa/domain/alerts';

/** The categories whose alerts this admin has turned off on this device. */
export const silencedSlice = createSlice({
  name: 'silenced',
  initialState: {} as Partial<Record<AlertCategory, true>>,
  reducers: {
    alertsSwitched(silenced, { payload }: PayloadAction<{ category: AlertCategory; on: boolean }>) {
      if (payload.on) delete silenced[payload.category];
      else silenced[payload.category] = true;
    },
  },
});

export const { alertsSwitched } = silencedSlice.actions;
