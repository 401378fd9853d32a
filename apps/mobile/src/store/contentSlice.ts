import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CarePlanItem } from '@/domain/carePlan';
import type { MotivationMessage } from '@/domain/motivation';
import type { Schemas } from '@/domain/records';
import bundledCarePlan from '../../../backend/content/care-plan.json';
import bundledMessages from '../../../backend/content/messages.json';
import { accountCleared } from './accountCleared';
import type { RootState } from './types';

export type ContentLibrary = Schemas['ContentResponse'];

const initialState: { library: ContentLibrary | null } = { library: null };

export const contentSlice = createSlice({
  name: 'content',
  initialState,
  reducers: {
    libraryDownloaded(state, { payload: library }: PayloadAction<ContentLibrary>) {
      state.library = library;
    },
  },
  // The library can hold premium lessons, which the next user may not have access to.
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { libraryDownloaded } = contentSlice.actions;

/** A server without content sends an empty list, which must not replace the bundled one. */
export function selectCarePlanItems(state: RootState): CarePlanItem[] {
  const items = state.content.library?.carePlanItems;
  return items?.length ? items : (bundledCarePlan as CarePlanItem[]);
}

export function selectMotivationMessages(state: RootState): MotivationMessage[] {
  const messages = state.content.library?.motivationMessages;
  return messages?.length ? messages : (bundledMessages as MotivationMessage[]);
}
