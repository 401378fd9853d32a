import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';
import { formatDate } from '@/domain/dateFormats';
import { capitalizeText, formatCount } from '@/domain/text';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/runtimeSlice';
import { selectTophiHistory } from '@/store/tophiSelectors';
import { Button } from '@/ui/Button';
import { Card, CardFooter } from '@/ui/Card';
import { IconHeading } from '@/ui/IconHeading';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { TOPHI_EXPLANATION } from './tophiText';

export function TophiCard() {
  const history = useAppSelector(selectTophiHistory);
  const today = useAppSelector(selectToday);
  const [latest] = history;
  const description = latest ? latest.note : TOPHI_EXPLANATION;
  const actionLabel = latest ? 'Update' : 'Record';

  return (
    <Card>
      <IconHeading
        icon={Footprints}
        title="Tophi"
        detail={latest ? `Updated ${formatDate(latest.recordedAt, today)}` : 'Lumps under the skin'}
      >
        <Button
          variant="secondary"
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel} tophi status`}
          onPress={() => router.navigate('/tophi-editor')}
        />
      </IconHeading>
      <View className="gap-1">
        <Text variant="title">{latest ? capitalizeText(latest.status) : 'Not recorded yet'}</Text>
        {description !== null && (
          <Text color="secondary" numberOfLines={latest && 4}>
            {description}
          </Text>
        )}
      </View>
      {latest && (
        <CardFooter>
          <ListRow
            title="History"
            value={formatCount(history.length, 'update')}
            onPress={() => router.navigate('/tophi-history')}
          />
        </CardFooter>
      )}
    </Card>
  );
}
