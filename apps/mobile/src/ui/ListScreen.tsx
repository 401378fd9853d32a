import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScreenFrame, useContentPadding } from './Screen';

/** A screen whose content is one virtualized list. */
export function ListScreen<Item extends { id: string }>({
  header,
  ...listProps
}: FlashListProps<Item> & { header?: ReactNode }) {
  const contentPadding = useContentPadding();
  return (
    <ScreenFrame header={header}>
      <FlashList
        keyExtractor={(item) => item.id}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        // By default an item added at the top is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </ScreenFrame>
  );
}
