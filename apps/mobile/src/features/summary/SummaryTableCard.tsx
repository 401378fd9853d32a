import { useState } from 'react';
import { View } from 'react-native';
import type { SummaryTable } from '@/domain/summary/types';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 25;

export function SummaryTableCard({ table: { title, rows } }: { table: SummaryTable }) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  return (
    <Card title={`${title} · ${rows.length}`}>
      {rows.slice(0, rowLimit).map(({ cells: [firstCell, ...otherCells], note }, index) => (
        <View key={index} accessible>
          <Text variant="bodyStrong">{firstCell}</Text>
          <Text variant="caption" color="secondary">
            {otherCells.filter((cell) => cell !== '').join(' · ')}
          </Text>
          {note !== null && <Text variant="caption">{note}</Text>}
        </View>
      ))}
      {rows.length > rowLimit && (
        <Button
          variant="secondary"
          size="small"
          label="Show more"
          accessibilityLabel={`Show more ${title.toLowerCase()}`}
          onPress={() => setRowLimit(rowLimit + ROW_COUNT_STEP)}
        />
      )}
    </Card>
  );
}
