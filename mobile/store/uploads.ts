import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The percentage sent of each upload under way, by its message's `clientId`. */
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: {} as Record<string, number>,
  reducers: {
    uploadMoved(uploads, { payload }: PayloadAction<{ clientId: string; percent: number }>) {
      uploads[payload.clientId] = payload.percent;
    },
    uploadEnded(uploads, { payload: clientId }: PayloadAction<string>) {
      delete uploads[clientId];
    },
  },
});

export const { uploadMoved, uploadEnded } = uploadsSlice.actions;
