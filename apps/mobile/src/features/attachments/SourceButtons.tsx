import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { Pressable, View } from 'react-native';
import { usePremiumAction } from '@/features/premium/usePremiumAction';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useFontScale } from '@/ui/useFontScale';
import type { AttachmentCapture } from './useAttachmentCapture';

const MIN_BUTTON_WIDTH = 72;

const sourceButtons = [
  { source: 'camera', icon: Camera, label: 'Take photo' },
  { source: 'library', icon: Images, label: 'Choose photo' },
  { source: 'microphone', icon: Mic, label: 'Voice memo' },
] as const;

export function SourceButtons({ capture }: { capture: AttachmentCapture }) {
  const runPremiumAction = usePremiumAction('attachments');
  const fontScale = useFontScale();
  return (
    <View className={`flex-row flex-wrap gap-2 ${capture.isBusy ? 'opacity-50' : ''}`}>
      {sourceButtons.map(({ source, icon, label }) => (
        <Pressable
          key={source}
          role="button"
          disabled={capture.isBusy}
          onPress={() => runPremiumAction(() => capture.openSource(source))}
          className="grow items-center gap-1 rounded-field bg-primary-tint px-1.5 py-3 active:opacity-60"
          style={{ flexBasis: MIN_BUTTON_WIDTH * fontScale }}
        >
          <Icon source={icon} size={22} />
          <Text variant="caption" color="primary" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
