import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { type Chapter, countCompletedLessons } from '@/domain/course';
import { RowGroup } from '@/ui/Card';
import { Icon, IconTile } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { getChapterArtwork } from './chapterArtwork';
import { getLessonHref } from './lessonRoute';
import { LessonRow } from './LessonRow';

function CollapsedIcon({ lessons }: Pick<Chapter, 'lessons'>) {
  if (lessons.every((lesson) => lesson.isCompleted)) return <Icon source={CircleCheck} size={22} />;
  const isLocked = lessons.every((lesson) => lesson.isLocked);
  return <Icon source={isLocked ? Lock : ChevronDown} color="secondary" />;
}

/** Until the user toggles it, a chapter is expanded while it holds the next lesson. */
export function ChapterCard({ chapter, isCurrent }: { chapter: Chapter; isCurrent: boolean }) {
  const [expansionOverride, setExpansionOverride] = useState<boolean | null>(null);
  const isExpanded = expansionOverride ?? isCurrent;
  const { lessons } = chapter;

  return (
    <RowGroup>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setExpansionOverride(!isExpanded)}
        className="gap-2 py-3 active:opacity-60"
      >
        <View className="flex-row items-center gap-gap">
          <IconTile source={getChapterArtwork(chapter.id).icon} />
          <View className="flex-1">
            <Text variant="rowStrong">{chapter.title}</Text>
            <Text variant="caption" color="secondary">
              {`Chapter ${chapter.number} · ${countCompletedLessons(lessons)} of ${lessons.length} done`}
            </Text>
          </View>
          {isExpanded ? (
            <Icon source={ChevronUp} color="secondary" />
          ) : (
            <CollapsedIcon lessons={lessons} />
          )}
        </View>
        {isExpanded && <Text color="secondary">{chapter.summary}</Text>}
      </Pressable>
      {isExpanded &&
        lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            onPress={() => router.navigate(getLessonHref(lesson.id))}
          />
        ))}
    </RowGroup>
  );
}
