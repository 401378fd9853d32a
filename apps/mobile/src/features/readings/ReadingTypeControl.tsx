import { type ReadingType, readingTypeLabels } from '@/domain/units';
import { SegmentedControl } from '@/ui/SegmentedControl';

const options = (['uric', 'weight'] as const).map((value) => ({
  value,
  label: readingTypeLabels[value],
}));

export function ReadingTypeControl({
  value,
  onChange,
}: {
  value: ReadingType;
  onChange: (type: ReadingType) => void;
}) {
  return (
    <SegmentedControl label="Type of reading" options={options} value={value} onChange={onChange} />
  );
}
