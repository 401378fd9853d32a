import { useState } from 'react';
import { formatCount } from '@/domain/text';
import { useAction } from '@/features/shell/useAction';
import { signOut } from '@/store/accountThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUnsyncedCount } from '@/store/sessionThunks';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const submission = useAction(async () => {
    onClose();
    await dispatch(signOut());
  });

  const texts =
    unsyncedCount > 0
      ? {
          title: `Lose ${formatCount(unsyncedCount, 'change')}?`,
          message: `This phone holds ${formatCount(unsyncedCount, 'change')} that your account doesn’t have yet. To keep everything, stay signed in until Sync says “Up to date”.`,
          confirmLabel: 'Discard and sign out',
        }
      : {
          title: 'Sign out?',
          message:
            'Your records are removed from this phone. They stay in your account, and come back when you sign in again.',
          confirmLabel: 'Yes, sign out',
        };

  return (
    <ConfirmSheet
      {...texts}
      cancelLabel="Stay signed in"
      onConfirm={submission.run}
      onCancel={onClose}
    />
  );
}

/** For the signed-in screens from which Settings cannot be reached. */
export function SignOutButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button variant="plain" size="medium" label="Sign out" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
