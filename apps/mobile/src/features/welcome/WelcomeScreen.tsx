import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { disclaimerAccepted } from '@/store/deviceSlice';
import { useAppDispatch } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { FieldMessage } from '@/ui/FieldMessage';
import { playErrorHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { LogoMark, Wordmark } from '@/ui/Logo';
import { Text } from '@/ui/Text';
import { usePalette } from '@/ui/theme';

/** On a shorter screen the logo and tagline would push the disclaimer out of view. */
const MIN_FULL_HEADER_HEIGHT = 700;

function DisclaimerForm() {
  const dispatch = useAppDispatch();
  const [isChecked, setIsChecked] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitDisclaimer(): void {
    if (isChecked) {
      dispatch(disclaimerAccepted(new Date().toISOString()));
    } else {
      playErrorHaptic();
      setHasSubmitted(true);
    }
  }

  return (
    <View className="gap-gap p-5 pt-6">
      <Text role="heading" variant="title">
        Before you start
      </Text>
      <Text>
        Evenstep is for information and self-management. It is{' '}
        <Text variant="bodyStrong">not a medical device</Text> and gives no diagnosis or treatment.
        Always talk to your doctor about your care.
      </Text>
      <View className="flex-row items-center gap-2">
        <Icon source={Lock} color="secondary" size={16} />
        <Text variant="caption" color="secondary">
          Your data is never sold or used for advertising.
        </Text>
      </View>
      <View className="rounded-field bg-primary-tint px-3.5">
        <CheckboxRow label="I understand" isChecked={isChecked} onChange={setIsChecked} />
      </View>
      <FieldMessage
        error={hasSubmitted && !isChecked ? 'Check “I understand” to continue.' : undefined}
      />
      <Button label="Continue" onPress={submitDisclaimer} />
    </View>
  );
}

export function WelcomeScreen() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasFullHeader = useWindowDimensions().height >= MIN_FULL_HEADER_HEIGHT;
  return (
    <View className="flex-1 bg-brand-bright" style={{ paddingTop: insets.top }}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <LinearGradient
          colors={[palette['brand-bright'], palette['brand-deep']]}
          style={{ flexGrow: 1, justifyContent: 'center' }}
        >
          <View className="items-center gap-gap px-8 pb-14 pt-6">
            {hasFullHeader && <LogoMark size={96} />}
            <Wordmark size={38} color="white" />
            {hasFullHeader && (
              <Text variant="lesson" color="white" className="text-center">
                Track your gout, understand it, and walk into every appointment prepared.
              </Text>
            )}
          </View>
        </LinearGradient>
        <View className="-mt-7 rounded-t-sheet bg-surface" style={{ paddingBottom: insets.bottom }}>
          <DisclaimerForm />
        </View>
      </ScrollView>
    </View>
  );
}
