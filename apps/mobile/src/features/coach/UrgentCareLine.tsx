import { router } from 'expo-router';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/ui/Text';

/** Shown whenever the server cannot check a question for signs of an emergency. */
export function UrgentCareLine({ isOnline }: { isOnline: boolean }) {
  return (
    // At large text sizes it scrolls, so that the conversation and the input keep their space.
    <ScrollView className="max-h-[52%] grow-0 bg-warning-tint" keyboardShouldPersistTaps="handled">
      <Pressable
        role="link"
        onPress={() => router.navigate('/care-plan')}
        className="gap-0.5 px-screen py-2.5 active:opacity-60"
      >
        {!isOnline && (
          <Text variant="bodyStrong" color="warning">
            Offline. The coach needs a connection.
          </Text>
        )}
        <Text variant="caption" color="warning">
          {
            'Fever or a new rash: seek urgent care. Chest pain, trouble breathing or an overdose: call your local emergency number. '
          }
          <Text variant="caption" color="warning" className="underline">
            Open the care plan
          </Text>
        </Text>
      </Pressable>
    </ScrollView>
  );
}
