import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What was typed and not yet sent, by `<kind>:<subject id>`. */
type Drafts = Record<string, unknown>;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Drafts,
  reducers: {
    draftSaved(drafts, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      drafts[payload.name] = payload.value;
    },
    draftDiscarded(drafts, { payload: name }: PayloadAction<string>) {
      delete drafts[name];
    },
  },
});

export const { draftSaved, draftDiscarded } = draftsSlice.actions;
