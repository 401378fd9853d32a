import { formatRangeWithYear } from '@/domain/dateFormats';
import { type FlareTotals, formatFlareTotals } from '@/domain/flarePatterns';
import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { CountBars } from './CountBars';
import { MonthlyBars } from './MonthlyBars';
import { selectLastTwelveMonths, selectYearlyTotals } from './selectFlareHistory';

function createTotalsRow(label: string, totals: FlareTotals) {
  return { label, count: totals.dayCount, countText: formatFlareTotals(totals) };
}

export function RecentFlareDaysCards() {
  const { range, months, totals, previousTotals } = useAppSelector(selectLastTwelveMonths);
  return (
    <>
      <Card title="Flare days per month">
        <MonthlyBars months={months} barHeight={88} showsCounts />
        <Text variant="caption" color="secondary">
          {formatRangeWithYear(range)}
        </Text>
      </Card>
      <Card title="This year against last">
        <CountBars
          rows={[
            createTotalsRow('Last 12 months', totals),
            createTotalsRow('The year before', previousTotals),
          ]}
        />
      </Card>
    </>
  );
}

export function YearlyFlareDaysCard() {
  const years = useAppSelector(selectYearlyTotals);
  return (
    <Card title="Flare days per year">
      <CountBars rows={years.map((year) => createTotalsRow(year.startDate.slice(0, 4), year))} />
    </Card>
  );
}
