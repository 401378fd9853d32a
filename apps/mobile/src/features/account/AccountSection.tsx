import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListRow } from '@/ui/ListRow';
import { RowSection } from '@/ui/RowSection';
import { SignOutOthersSheet } from './SignOutOthersSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection() {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutOthers' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <RowSection title="Account">
        <ListRow
          icon={Smartphone}
          title="Sign out other phones"
          onPress={() => setOpenSheet('signOutOthers')}
        />
        <ListRow icon={LogOut} title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          isDestructive
          icon={Trash}
          title="Delete account"
          onPress={() => router.navigate('/delete-account')}
        />
      </RowSection>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'signOutOthers' && <SignOutOthersSheet onClose={closeSheet} />}
    </>
  );
}
