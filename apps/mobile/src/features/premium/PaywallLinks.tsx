import { router } from 'expo-router';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

const LINK_CLASSES =
  'min-h-touch min-w-touch flex-row items-center justify-center gap-2 px-2 active:opacity-60';

const legalPages = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

interface Props {
  canRestore: boolean;
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ canRestore, isRestoring, onRestore }: Props) {
  const palette = usePalette();
  return (
    <View className="-mb-2 flex-row flex-wrap justify-around">
      <Pressable
        role="button"
        aria-busy={isRestoring}
        disabled={!canRestore}
        onPress={() => onRestore()}
        className={LINK_CLASSES}
      >
        {isRestoring && <ActivityIndicator aria-hidden color={palette.primary} />}
        <Text variant="caption" color={canRestore ? 'primary' : 'secondary'}>
          Restore purchases
        </Text>
      </Pressable>
      {legalPages.map(({ label, path }) => (
        <Pressable
          key={path}
          role="link"
          onPress={() => router.navigate(path)}
          className={LINK_CLASSES}
        >
          <Text variant="caption" color="primary">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
