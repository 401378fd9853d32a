import { getErrorMessage } from '@/features/shell/errorMessages';

const messagesByCode = {
  validation_failed: 'That email address doesn’t look right. Check it and try again.',
  mail_unavailable: 'We couldn’t send the email just now. Please try again in a few minutes.',
  invalid_code: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code has expired. Send a new one below.',
  code_voided: 'That code no longer works after too many tries. Send a new one below.',
};

export function getSignInErrorMessage(error: unknown): string {
  return getErrorMessage(error, messagesByCode);
}
