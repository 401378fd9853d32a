import { createAction } from '@reduxjs/toolkit';

/** Resets everything that belongs to the user, across slices. */
export const accountCleared = createAction('account/cleared');
