import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/ui/Badge';
import { closeScreen } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';

export function PaywallHeader() {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center justify-between pl-screen pr-2"
      style={{ paddingTop: insets.top }}
    >
      <Badge icon={Sparkles} label="Evenstep Premium" />
      <IconButton icon={X} label="Close" onPress={closeScreen} />
    </View>
  );
}
