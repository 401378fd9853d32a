import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroupItem, SectionLabel } from './Card';
import { ListScreen } from './ListScreen';

interface Props<Item> {
  header: ReactNode;
  /** A section without items is left out. */
  sections: { title: string; items: Item[] }[];
  renderItem: (item: Item) => ReactNode;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
}

/** A virtualized list of titled row groups. */
export function SectionListScreen<Item extends { id: string }>({
  sections,
  renderItem,
  ...listProps
}: Props<Item>) {
  const rows = sections.flatMap((section) =>
    section.items.map((item, index) => ({ id: item.id, item, index, section })),
  );
  return (
    <ListScreen
      {...listProps}
      data={rows}
      renderItem={({ item: { item, index, section } }) => (
        <>
          {index === 0 && (
            <View className="pb-2 pt-card">
              <SectionLabel>{section.title}</SectionLabel>
            </View>
          )}
          <RowGroupItem index={index} rowCount={section.items.length}>
            {renderItem(item)}
          </RowGroupItem>
        </>
      )}
    />
  );
}
