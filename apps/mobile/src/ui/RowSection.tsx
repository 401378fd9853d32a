import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RowGroup, SectionLabel } from './Card';
import { Text } from './Text';

interface Props {
  title: string;
  footnote?: string;
}

/** A RowGroup under a heading. */
export function RowSection({ title, footnote, children }: PropsWithChildren<Props>) {
  return (
    <View className="gap-2 pt-2">
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>{children}</RowGroup>
      {footnote !== undefined && (
        <Text variant="caption" color="secondary">
          {footnote}
        </Text>
      )}
    </View>
  );
}
