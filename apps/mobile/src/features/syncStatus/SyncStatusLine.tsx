import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Pressable } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { selectSyncProblem } from './selectSyncProblem';

export function SyncStatusLine() {
  const problem = useAppSelector(selectSyncProblem);
  if (problem === null) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/sync-status')}
      className="-my-2 min-h-touch flex-row items-center justify-center gap-2 active:opacity-60"
    >
      <Icon source={CloudOff} color="secondary" size={16} />
      <Text variant="caption" color="secondary">
        {problem}
      </Text>
    </Pressable>
  );
}
