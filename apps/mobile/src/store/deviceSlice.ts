import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountCleared } from './accountCleared';

export type Appearance = 'system' | 'light' | 'dark';

/** State that needs no account and never syncs. */
interface DeviceState {
  appearance: Appearance;
  disclaimerAcceptedAt: string | null;
  /** The time of each tick, by care plan item id. */
  carePlanTicks: Record<string, string>;
}

const initialState: DeviceState = {
  appearance: 'system',
  disclaimerAcceptedAt: null,
  carePlanTicks: {},
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appearanceChanged(state, { payload: appearance }: PayloadAction<Appearance>) {
      state.appearance = appearance;
    },
    disclaimerAccepted(state, { payload: acceptedAt }: PayloadAction<string>) {
      state.disclaimerAcceptedAt = acceptedAt;
    },
    carePlanItemTicked(state, { payload }: PayloadAction<{ itemId: string; tickedAt: string }>) {
      state.carePlanTicks[payload.itemId] = payload.tickedAt;
    },
    carePlanItemUnticked(state, { payload: itemId }: PayloadAction<string>) {
      delete state.carePlanTicks[itemId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountCleared, (state) => {
      state.carePlanTicks = {};
    }),
});

export const { appearanceChanged, carePlanItemTicked, carePlanItemUnticked, disclaimerAccepted } =
  deviceSlice.actions;
