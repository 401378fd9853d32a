import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Attachment } from '@/domain/records';
import { accountCleared } from './accountCleared';

/** Attachments that have a file but are not saved yet. Drafts do not outlive the process. */
export const attachmentDraftsSlice = createSlice({
  name: 'attachmentDrafts',
  initialState: [] as Attachment[],
  reducers: {
    draftCreated: (state, { payload: draft }: PayloadAction<Attachment>) => [...state, draft],
    draftsReleased: (state, { payload: ids }: PayloadAction<string[]>) =>
      state.filter((draft) => !ids.includes(draft.id)),
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => []),
});

export const { draftCreated, draftsReleased } = attachmentDraftsSlice.actions;
