import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/ui/Card';
import { Header } from '@/ui/Header';
import { type IconSource, IconTile } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}

interface Props {
  title: string;
  icon: IconSource;
  headline: string;
  summary: string;
  sections: LegalSection[];
}

/** A page of plain text. `children` appear between the summary and the sections. */
export function LegalPage({
  title,
  icon,
  headline,
  summary,
  sections,
  children,
}: PropsWithChildren<Props>) {
  return (
    <Screen header={<Header title={title} />}>
      <Card>
        <IconTile source={icon} />
        <Text role="heading" variant="title">
          {headline}
        </Text>
        <Text color="secondary">{summary}</Text>
      </Card>
      {children}
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} className="gap-2 pt-3">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </Screen>
  );
}
