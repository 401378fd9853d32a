import Library from 'lucide-react-native/icons/library';
import { useState } from 'react';
import type { Lesson } from '@/domain/course';
import { formatCount } from '@/domain/text';
import { Chip } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { SourceList } from '@/ui/SourceList';
import { Text } from '@/ui/Text';

/** Opens a lesson's sources, which are never locked. */
export function SourcesChip({ lesson }: { lesson: Lesson }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (lesson.sourceRefs.length === 0) return null;
  return (
    <>
      <Chip
        icon={Library}
        label={formatCount(lesson.sourceRefs.length, 'source')}
        className="self-start"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Sources" onClose={() => setIsSheetOpen(false)}>
          <Text>{`The lesson “${lesson.title}” is based on these.`}</Text>
          <SourceList sourceRefs={lesson.sourceRefs} />
        </Sheet>
      )}
    </>
  );
}
