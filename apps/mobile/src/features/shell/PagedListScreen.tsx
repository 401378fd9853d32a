import { type ComponentProps, useMemo, useState } from 'react';
import { ListScreen } from '@/ui/ListScreen';

const PAGE_SIZE = 200;
/** In screen heights, so that a fast scroll does not stop at the end of a page. */
const END_THRESHOLD = 5;

type Props<Item extends { id: string }> = ComponentProps<typeof ListScreen<Item>> & {
  data: readonly Item[];
};

/**
 * A list screen whose opening cost does not grow with `data`. FlashList computes a layout for
 * every item that it is given, so it is given a page at a time. Rows below the screen are not
 * rendered until the first scroll.
 */
export function PagedListScreen<Item extends { id: string }>({ data, ...listProps }: Props<Item>) {
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const [hasScrolled, setHasScrolled] = useState(false);
  const pagedData = useMemo(() => data.slice(0, itemCount), [data, itemCount]);

  function addPage(): void {
    if (itemCount < data.length) setItemCount(itemCount + PAGE_SIZE);
  }

  return (
    <ListScreen
      {...listProps}
      {...(!hasScrolled && { drawDistance: 0, onScroll: () => setHasScrolled(true) })}
      data={pagedData}
      onEndReached={addPage}
      onEndReachedThreshold={END_THRESHOLD}
    />
  );
}
