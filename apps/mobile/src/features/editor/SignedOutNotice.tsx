import { useAppSelector } from '@/store/hooks';
import { selectHasSession } from '@/store/runtimeSlice';
import { Notice } from '@/ui/Notice';

/** Tells the user of an open editor that the session has ended. */
export function SignedOutNotice() {
  const hasSession = useAppSelector(selectHasSession);
  if (hasSession) return null;
  return (
    <Notice
      tone="warning"
      title="You were signed out."
      message="You can still save this on your phone. It will sync once you sign in again."
    />
  );
}
