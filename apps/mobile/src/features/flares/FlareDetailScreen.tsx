import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { formatFullDate } from '@/domain/dateFormats';
import { formatJoints } from '@/domain/joints';
import { FlareAttachments } from '@/features/attachments/FlareAttachments';
import { DeleteRecordButton } from '@/features/editor/DeleteRecordButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { RejectedNotice } from '@/features/syncStatus/RejectedNotice';
import { useAppSelector } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';
import { Card, SectionLabel } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { closeScreen, Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BodyFigure } from './BodyFigure';
import { EndFlareButton } from './EndFlareButton';
import { FlareHeading } from './FlareHeading';
import { SeverityCard } from './SeverityCard';
import { TriggerBadges } from './TriggerBadges';

function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View className="gap-0.5 py-1.5">
      <SectionLabel>{label}</SectionLabel>
      <Text variant="row">{value}</Text>
    </View>
  );
}

export function FlareDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const flare = useAppSelector((state) => selectRecord(state, 'flare', id));
  const reference = { recordType: 'flare', id } as const;

  if (!flare) return <NotFoundScreen noun="flare" />;

  return (
    <Screen
      header={
        <Header
          title="Flare"
          action={
            <IconButton
              variant="tinted"
              icon={Pencil}
              label="Edit"
              onPress={() => router.navigate(`/flare-editor?id=${id}`)}
            />
          }
        />
      }
    >
      <RejectedNotice reference={reference} />
      <SeverityCard severity={flare.severity}>
        <FlareHeading flare={flare} />
        {flare.endDate === null && <EndFlareButton flare={flare} />}
      </SeverityCard>
      <Card>
        <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
          <BodyFigure joints={flare.joints} />
          <FlexibleColumn>
            <LabeledValue label="Where" value={formatJoints(flare.joints)} />
            <LabeledValue label="First day" value={formatFullDate(flare.startDate)} />
            <LabeledValue
              label="Last day"
              value={flare.endDate ? formatFullDate(flare.endDate) : 'Still going'}
            />
          </FlexibleColumn>
        </View>
      </Card>
      <FlareAttachments flareId={id} />
      {flare.triggers.length > 0 && (
        <Card title="Possible triggers">
          <TriggerBadges triggers={flare.triggers} />
        </Card>
      )}
      {flare.notes !== '' && (
        <Card title="Notes">
          <Text selectable>{flare.notes}</Text>
        </Card>
      )}
      <DeleteRecordButton reference={reference} noun="flare" onDeleted={closeScreen} />
    </Screen>
  );
}
