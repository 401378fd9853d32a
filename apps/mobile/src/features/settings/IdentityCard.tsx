import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import { Pressable, View } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/recordSelectors';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useFontScale';

export function IdentityCard() {
  const displayName = useAppSelector((state) => selectProfile(state)?.displayName);
  const email = useAppSelector((state) => state.account.owner?.email);
  const isLargeText = useIsLargeText();
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens your profile"
      onPress={() => router.navigate('/profile-editor')}
      className="active:opacity-60"
    >
      <Card>
        <View className="flex-row items-center gap-gap">
          {!isLargeText && (
            <View className="size-12 items-center justify-center rounded-full bg-primary-tint">
              <Icon source={User} size={24} />
            </View>
          )}
          <View className="flex-1">
            <Text variant="heading" numberOfLines={isLargeText ? undefined : 2}>
              {displayName ?? 'Add your name'}
            </Text>
            <Text
              variant="caption"
              color="secondary"
              numberOfLines={isLargeText ? undefined : 1}
              ellipsizeMode="middle"
            >
              {email}
            </Text>
          </View>
          <Icon source={ChevronRight} color="secondary" />
        </View>
      </Card>
    </Pressable>
  );
}
