import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { View } from 'react-native';
import { type LessonSection, splitLessonSections } from '@/domain/course';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { LessonMarkdown } from './LessonMarkdown';

/** The closing sections of every lesson, which are set as cards. */
const calloutsByTitle = new Map([
  ['key points', { icon: Lightbulb, classes: 'rounded-card bg-primary-tint p-card' }],
  [
    'questions for your doctor',
    { icon: Stethoscope, classes: 'rounded-card border border-border bg-surface p-card' },
  ],
]);

function Section({ title, markdown }: LessonSection) {
  if (title === null) return <LessonMarkdown markdown={markdown} />;
  const callout = calloutsByTitle.get(title.toLowerCase());
  return (
    <View className={`gap-2.5 ${callout?.classes ?? ''}`}>
      <View className="flex-row items-center gap-2">
        {callout && <Icon source={callout.icon} size={22} />}
        <Text
          role="heading"
          variant={callout ? 'heading' : 'title'}
          color={callout ? 'primary' : 'foreground'}
        >
          {title}
        </Text>
      </View>
      <LessonMarkdown markdown={markdown} />
    </View>
  );
}

export function LessonBody({ body }: { body: string }) {
  return (
    <View className="gap-6 pb-gap">
      {splitLessonSections(body).map((section, index) => (
        <Section key={index} {...section} />
      ))}
    </View>
  );
}
