import { saveRecord } from './recordThunks';
import type { AppThunk } from './types';

export function completeLesson(lessonId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services }) => {
    const completedAt = new Date(services.getCurrentTimeMs()).toISOString();
    return dispatch(
      saveRecord({ recordType: 'lessonProgress', id: lessonId, data: { completedAt } }),
    );
  };
}
