import { deleteOtherSessions } from '@/api/account';
import { useApi } from '@/store/useApi';
import { ServerActionSheet } from './ServerActionSheet';

export function SignOutOthersSheet({ onClose }: { onClose: () => void }) {
  const api = useApi();
  return (
    <ServerActionSheet
      title="Sign out other phones?"
      message="Use this if you’ve lost or replaced a phone. As soon as it connects, it will need a new code from your email. This phone stays signed in."
      confirmLabel="Sign them out"
      successMessage="Other phones signed out"
      onConfirm={() => deleteOtherSessions(api)}
      onClose={onClose}
    />
  );
}
