import { router } from 'expo-router';
import { useState } from 'react';
import { selectAppStage } from '@/features/shell/selectAppStage';
import { selectCarePlanItems } from '@/store/contentSlice';
import { useAppSelector } from '@/store/hooks';
import { selectActiveFlares } from '@/store/recordSelectors';
import { Button } from '@/ui/Button';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { SourceList } from '@/ui/SourceList';
import { Text } from '@/ui/Text';
import { CarePlanSection } from './CarePlanSection';

const sections = [
  { section: 'immediate', title: 'Immediate steps', adviceTone: 'info' },
  { section: 'warning', title: 'Warning signs', adviceTone: 'danger' },
  { section: 'call', title: 'When to call your doctor', adviceTone: 'warning' },
] as const;

function LogFlareButton() {
  const [activeFlare] = useAppSelector(selectActiveFlares);
  return (
    <Button
      label={activeFlare ? 'Update this flare' : 'Log this flare'}
      onPress={() =>
        router.dismissTo(activeFlare ? `/flare-editor?id=${activeFlare.id}` : '/flare-editor')
      }
    />
  );
}

export function CarePlanScreen() {
  const items = useAppSelector(selectCarePlanItems);
  const canLogFlare = useAppSelector(selectAppStage) === 'ready';
  const [areSourcesOpen, setAreSourcesOpen] = useState(false);

  return (
    <Screen
      header={<Header title="Flare care plan" navigation="close" />}
      footer={canLogFlare && <LogFlareButton />}
    >
      {sections.map(({ section, title, adviceTone }) => (
        <CarePlanSection
          key={section}
          title={title}
          adviceTone={adviceTone}
          showsProgress={section === 'immediate'}
          items={items
            .filter((item) => item.section === section)
            .sort((left, right) => left.order - right.order)}
        />
      ))}
      <Text variant="caption" color="secondary" className="text-center">
        General information, not medical advice. Check marks stay on this phone and clear after 24
        hours.
      </Text>
      <Button
        variant="plain"
        size="small"
        label="See the sources"
        onPress={() => setAreSourcesOpen(true)}
      />
      {areSourcesOpen && (
        <Sheet title="Sources" onClose={() => setAreSourcesOpen(false)}>
          <SourceList sourceRefs={items.flatMap((item) => item.sourceRefs)} />
        </Sheet>
      )}
    </Screen>
  );
}
