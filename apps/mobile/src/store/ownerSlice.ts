import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The user whose data this phone holds. It outlives an expired session. */
export interface Owner {
  userId: string;
  email: string;
}

export const ownerSlice = createSlice({
  name: 'owner',
  initialState: null as Owner | null,
  reducers: {
    ownerChanged: (_state, { payload: owner }: PayloadAction<Owner>) => owner,
  },
});

export const { ownerChanged } = ownerSlice.actions;
