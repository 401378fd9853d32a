import { createSelector } from '@reduxjs/toolkit';
import { isUpcoming } from '@/domain/appointments';
import { compareStartDates } from '@/domain/dateRanges';
import { listMedicationChanges } from '@/domain/medicationChanges';
import { getMedicationStatus } from '@/domain/medications';
import type { Appointment, Medication } from '@/domain/records';
import { selectRecordsById } from './recordSelectors';
import { selectToday } from './runtimeSlice';
import type { RootState } from './types';

/** Newest first. */
export const selectAppointments = createSelector(
  [(state: RootState) => selectRecordsById(state, 'appointment')],
  (appointments): Appointment[] =>
    Object.values(appointments).sort(
      (left, right) => Date.parse(right.date) - Date.parse(left.date),
    ),
);

/** Soonest first. */
export const selectUpcomingAppointments = createSelector(
  [selectAppointments, selectToday],
  (appointments, today) =>
    appointments.filter((appointment) => isUpcoming(appointment, today)).reverse(),
);

/** Newest first. */
export const selectMedications = createSelector(
  [(state: RootState) => selectRecordsById(state, 'medication')],
  (medications): Medication[] => Object.values(medications).sort(compareStartDates).reverse(),
);

export const selectCurrentMedications = createSelector(
  [selectMedications, selectToday],
  (medications, today) =>
    medications.filter((medication) => getMedicationStatus(medication, today) === 'current'),
);

export const selectMedicationChanges = createSelector([selectMedications], listMedicationChanges);
