import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Flame from 'lucide-react-native/icons/flame';
import Image from 'lucide-react-native/icons/image';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/domain/text';
import { deleteAccount } from '@/store/accountThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BillingNotice } from './BillingNotice';
import { ServerActionSheet } from './ServerActionSheet';

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.account.owner?.email);
  const { flare, reading } = useAppSelector((state) => state.account.records.byType);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const flareCountText = formatCount(Object.keys(flare).length, 'flare');
  const readingCountText = formatCount(Object.keys(reading).length, 'reading');

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <Button variant="alert" label="Delete my account" onPress={() => setIsSheetOpen(true)} />
      }
    >
      <View className="gap-1 py-1">
        <Text role="heading" variant="title">
          This can’t be undone
        </Text>
        <Text color="secondary">If you sign in again later, you start with an empty account.</Text>
      </View>
      <BillingNotice />
      <RowGroup>
        <ListRow
          icon={Flame}
          title="Your records go at once"
          subtitle={`${flareCountText}, ${readingCountText} and everything else you entered`}
        />
        <ListRow
          icon={Image}
          title="So do photos and voice memos"
          subtitle="Their files, and our backups, are erased within 30 days"
        />
        <ListRow
          icon={Smartphone}
          title="Your phones are cleared"
          subtitle="This one now, and other signed-in phones when they next connect"
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Download}
          title="Export your data first"
          onPress={() => router.navigate('/export')}
        />
      </RowGroup>
      {isSheetOpen && (
        <ServerActionSheet
          title="Delete everything?"
          message={`The account ${email} and all of its records will be deleted for good.`}
          acknowledgment="I understand this can’t be undone"
          confirmLabel="Yes, delete everything"
          successMessage="Your account was deleted"
          onConfirm={() => dispatch(deleteAccount())}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
