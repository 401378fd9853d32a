import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Text } from '@/ui/Text';

const links = [
  { label: 'Terms', href: '/terms' },
  { label: 'Privacy', href: '/privacy' },
  { label: 'Disclaimer', href: '/disclaimer' },
];

export function LegalLinks() {
  return (
    <View className="flex-row flex-wrap justify-center">
      {links.map(({ label, href }) => (
        <Pressable
          key={href}
          role="link"
          onPress={() => router.navigate(href)}
          className="min-h-touch justify-center px-3 active:opacity-60"
        >
          <Text variant="bodyStrong" color="accent">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
