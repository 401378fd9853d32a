import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';

interface Props {
  /** A recycled list row closes when it is given another item. */
  itemId: string;
  onEdit: () => void;
  onDelete: () => void;
}

/** Reveals Edit and Delete on a left swipe. Screen readers reach both through the item's own screen. */
export function SwipeRow({ itemId, onEdit, onDelete, children }: PropsWithChildren<Props>) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  const actions = [
    { label: 'Edit', icon: Pencil, ...tones.primary, onPress: onEdit },
    { label: 'Delete', icon: Trash, ...tones.danger, onPress: onDelete },
  ];

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden className="flex-row gap-2 pl-2">
          {actions.map(({ label, icon, background, color, onPress }) => (
            <Pressable
              key={label}
              tabIndex={-1}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
              className={`min-w-20 items-center justify-center gap-1 rounded-card px-2 active:opacity-60 ${background}`}
            >
              <Icon source={icon} color={color} />
              <Text variant="badge" color={color}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}
