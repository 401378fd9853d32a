import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScreenFrame, useContentPadding } from './Screen';

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 150;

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
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        // By default an item added at the top is scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </ScreenFrame>
  );
}
