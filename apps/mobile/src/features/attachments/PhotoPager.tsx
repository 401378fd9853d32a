import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import type { PhotoCursor } from './usePhotoCursor';

export function PhotoPager({ index, photoCount, moveBy }: PhotoCursor) {
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label="Previous photo"
        isDisabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <Text
        variant="caption"
        color="secondary"
        className="text-center"
      >{`${index + 1} of ${photoCount}`}</Text>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label="Next photo"
        isDisabled={index === photoCount - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}
