import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertSwitch } from '@rqa/domain/alerts';

/** The categories whose alerts this admin has turned off on this device. */
export const silencedSlice = createSlice({
  name: 'silenced',
  initialState: {} as Partial<Record<AlertSwitch, true>>,
  reducers: {
    alertsSwitched(silenced, { payload }: PayloadAction<{ category: AlertSwitch; on: boolean }>) {
      if (payload.on) delete silenced[payload.category];
      else silenced[payload.category] = true;
    },
  },
});

export const { alertsSwitched } = silencedSlice.actions;
