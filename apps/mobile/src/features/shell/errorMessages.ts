import { ApiError } from '@/api/ApiError';
import { RecordDeletedError } from '@/store/recordThunks';

const apiErrorMessages: Record<string, string> = {
  unreachable: 'We can’t reach Evenstep. Check your connection, then try again.',
  rate_limited: 'That’s too many tries for now. Wait a while, then try again.',
};

/** Returns the user's wording for a failed action. `messagesByCode` adds the caller's API codes. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (error instanceof ApiError) {
    return (
      messagesByCode[error.code] ??
      apiErrorMessages[error.code] ??
      'Something went wrong on our side. Please try again in a moment.'
    );
  }
  if (error instanceof RecordDeletedError)
    return 'This was deleted on another phone, so it can’t be saved.';
  return 'This phone couldn’t store that. Free up some space, then try again.';
}
