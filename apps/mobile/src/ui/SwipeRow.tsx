import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';
import { useFontScale } from './useFontScale';

const ACTIONS_WIDTH = 176;
const MAX_WIDTH_SCALE = 1.3;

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

  // Few rows are ever swiped, so a list mounts only the space that the actions take.
  const [wasSwiped, setWasSwiped] = useState(false);
  const widthScale = useFontScale(MAX_WIDTH_SCALE);

  const actions = [
    { label: 'Edit', icon: Pencil, ...tones.primary, onPress: onEdit },
    { label: 'Delete', icon: Trash, ...tones.danger, onPress: onDelete },
  ];

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setWasSwiped(true)}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View
          aria-hidden
          className="flex-row gap-2 pl-2"
          style={{ width: ACTIONS_WIDTH * widthScale }}
        >
          {wasSwiped &&
            actions.map(({ label, icon, background, color, onPress }) => (
              <Pressable
                key={label}
                tabIndex={-1}
                onPress={() => {
                  swipeable.close();
                  onPress();
                }}
                className={`flex-1 items-center justify-center gap-1 rounded-card px-2 active:opacity-60 ${background}`}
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
