import { useController } from 'react-hook-form';
import { DateRangeCard } from '@/features/editor/DateRangeCard';
import type { FlareFieldProps } from './types';

const labels = {
  end: 'Ended',
  endQuestion: 'When did it end?',
  noEnd: 'Still going',
  clearEnd: 'It’s still going',
};

export function DateFields({ control }: FlareFieldProps) {
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const end = useController({ control, name: 'endDate' });
  return <DateRangeCard start={start} end={end} labels={labels} />;
}
