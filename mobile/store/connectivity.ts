import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { online: true },
  reducers: {
    reachabilityChanged: (_, { payload }: PayloadAction<boolean>) => ({ online: payload }),
  },
});

export const { reachabilityChanged } = connectivitySlice.actions;
