import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';

/** The keyboard resizes the list on every frame of its animation. */
const DEBOUNCE_DELAY_MS = 50;

/**
 * Returns FlashList props that bring the row at `index` into view: at first, when `revision`
 * changes, and when the keyboard or a notice resizes the list.
 */
export function useScrollAnchor<Item>(index: number, revision: unknown) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [initialScrollIndex] = useState(index);

  const scheduleScroll = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(
      () => listRef.current?.scrollToIndex({ index }),
      DEBOUNCE_DELAY_MS,
    );
  }, [index]);

  useEffect(() => {
    scheduleScroll();
    return () => clearTimeout(timerRef.current);
  }, [scheduleScroll, revision]);

  return { ref: listRef, initialScrollIndex, onLoad: scheduleScroll, onLayout: scheduleScroll };
}
