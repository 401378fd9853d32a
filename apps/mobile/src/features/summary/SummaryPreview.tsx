import { View } from 'react-native';
import { emptyTexts } from '@/domain/summary/emptyTexts';
import { MAX_LISTED_CHANGE_COUNT } from '@/domain/summary/renderGraph';
import type { Summary, SummaryFigure } from '@/domain/summary/types';
import { units } from '@/domain/units';
import { MedicationChangeList } from '@/features/readings/MedicationChangeList';
import { TrendGraph } from '@/features/readings/TrendGraph';
import { Card, Divider } from '@/ui/Card';
import { NumberedList } from '@/ui/NumberedList';
import { Text } from '@/ui/Text';
import { SummaryTableCard } from './SummaryTableCard';

function FigureRows({ figures }: { figures: SummaryFigure[] }) {
  return figures.map(({ label, value, detail }) => (
    <View key={label} accessible>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-gap">
        <Text variant="row">{label}</Text>
        <Text variant="heading">{value}</Text>
      </View>
      <Text variant="caption" color="secondary">
        {detail}
      </Text>
    </View>
  ));
}

export function SummaryPreview({ summary }: { summary: Summary }) {
  const { graph, medicines, questions, appointmentText, appointmentNotes } = summary;
  return (
    <>
      <Card>
        <View className="gap-0.5">
          <Text role="heading" variant="title">
            {summary.title}
          </Text>
          <Text variant="bodyStrong" color="primary">
            {summary.periodText}
          </Text>
          {appointmentText !== null && (
            <Text variant="caption" color="secondary">
              {appointmentText}
            </Text>
          )}
        </View>
        <Divider />
        <FigureRows figures={summary.highlights} />
      </Card>
      <Card title="Uric acid">
        {graph.readings.length > 0 ? (
          <>
            <Text variant="caption" color="secondary" className="-my-2">
              {units[graph.unit].label}
            </Text>
            <TrendGraph {...graph} />
          </>
        ) : (
          <Text color="secondary">{emptyTexts.graph}</Text>
        )}
        <MedicationChangeList
          changes={graph.overlays.medicationChanges.slice(-MAX_LISTED_CHANGE_COUNT)}
        />
      </Card>
      <Card title="Remission measures today">
        <FigureRows figures={summary.remission} />
      </Card>
      <Card title="Current medicines">
        {medicines.map(({ text, detail }, index) => (
          <View key={index} accessible>
            <Text variant="row">{text}</Text>
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          </View>
        ))}
        {medicines.length === 0 && <Text color="secondary">{emptyTexts.medicines}</Text>}
      </Card>
      <Card title="My questions">
        <NumberedList items={questions} />
        {questions.length === 0 && <Text color="secondary">{emptyTexts.questions}</Text>}
      </Card>
      {appointmentNotes !== null && (
        <Card title="My notes">
          <Text>{appointmentNotes}</Text>
        </Card>
      )}
      {summary.tables.map((table) => (
        <SummaryTableCard key={table.title} table={table} />
      ))}
      <Text variant="caption" color="secondary" className="px-1">
        {summary.disclaimer}
      </Text>
    </>
  );
}
