import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { formatFlareTotals } from '@/domain/flarePatterns';
import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { MonthlyBars } from './MonthlyBars';
import { selectLastTwelveMonths } from './selectFlareHistory';

export function LastTwelveMonthsCard() {
  const { totals, months } = useAppSelector(selectLastTwelveMonths);
  return (
    <Pressable
      role="button"
      aria-label={`Patterns. Last 12 months: ${formatFlareTotals(totals)}`}
      onPress={() => router.navigate('/patterns')}
      className="active:opacity-70"
    >
      <Card>
        <View className="flex-row flex-wrap items-center gap-x-gap gap-y-1">
          <FlexibleColumn>
            <Text variant="label" color="secondary">
              Last 12 months
            </Text>
            <Text variant="rowStrong">{formatFlareTotals(totals)}</Text>
          </FlexibleColumn>
          <View className="flex-row items-center gap-1">
            <Text variant="bodyStrong" color="primary">
              Patterns
            </Text>
            <Icon source={ChevronRight} color="secondary" />
          </View>
        </View>
        <MonthlyBars months={months} barHeight={42} />
      </Card>
    </Pressable>
  );
}
