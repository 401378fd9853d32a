import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type IconSource, IconTile } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconSource;
  title: string;
  detail: string;
}

/** An icon tile with a title and a detail line. Its child is an optional action. */
export function IconHeading({ icon, title, detail, children }: PropsWithChildren<Props>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="shrink flex-row items-center gap-gap">
        <IconTile source={icon} />
        <View accessible className="shrink">
          <Text variant="rowStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
