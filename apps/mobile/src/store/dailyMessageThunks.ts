import { permissionPromptAnswered } from './dailyMessageSlice';
import { notificationPermissionChanged } from './runtimeSlice';
import type { AppThunk } from './types';

/** Shows the system prompt, unless the user has already granted or denied the permission. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(notificationPermissionChanged(await services.push.requestPermission()));
    dispatch(permissionPromptAnswered());
  };
}
