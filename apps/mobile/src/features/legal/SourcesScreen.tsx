import { useState } from 'react';
import { parseSources } from '@/domain/sources';
import { formatCount } from '@/domain/text';
import { selectCarePlanItems } from '@/store/contentSlice';
import { selectCourse } from '@/store/courseSelectors';
import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { RowSection } from '@/ui/RowSection';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { SourceList } from '@/ui/SourceList';
import { Text } from '@/ui/Text';

/** NLM asks for this exact wording. */
const NLM_CREDIT =
  'This product uses publicly available data courtesy of the U.S. National Library of Medicine (NLM), National Institutes of Health, Department of Health and Human Services; NLM is not responsible for the product and does not endorse or recommend this or any other product.';

function TopicRow({ title, items }: { title: string; items: { sourceRefs: string[] }[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sourceRefs = items.flatMap((item) => item.sourceRefs);
  return (
    <>
      <ListRow
        title={title}
        subtitle={formatCount(parseSources(sourceRefs).length, 'source')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <SourceList sourceRefs={sourceRefs} />
        </Sheet>
      )}
    </>
  );
}

export function SourcesScreen() {
  const course = useAppSelector(selectCourse);
  const carePlanItems = useAppSelector(selectCarePlanItems);
  return (
    <Screen header={<Header title="Sources" />}>
      <Text color="secondary">
        Evenstep draws on these published guidelines, studies and medicine labels. Their authors
        haven’t reviewed or endorsed it.
      </Text>
      <RowSection title="During a flare">
        <TopicRow title="Flare care plan" items={carePlanItems} />
      </RowSection>
      {course ? (
        <RowSection title="Lessons and coach">
          {course.chapters.map(({ id, title, lessons }) => (
            <TopicRow key={id} title={title} items={lessons} />
          ))}
        </RowSection>
      ) : (
        <Notice
          tone="info"
          message="The lessons’ sources appear here once the lessons have downloaded, which needs a connection."
        />
      )}
      <Card title="Medicine names">
        <Text>{NLM_CREDIT}</Text>
        <Text color="secondary">
          The list is a copy of RxNorm from an earlier date, so it may not hold the newest
          medicines.
        </Text>
      </Card>
    </Screen>
  );
}
