import Check from 'lucide-react-native/icons/check';
import type { Reading } from '@/domain/records';
import { isAtGoal } from '@/domain/units';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/recordSelectors';
import { Badge } from '@/ui/Badge';

export function GoalBadge({ reading }: { reading: Reading }) {
  const { uricGoal, uricUnit } = useAppSelector(selectPreferences);
  if (reading.type !== 'uric' || uricGoal === null) return null;
  return isAtGoal(reading.value, uricGoal, uricUnit) ? (
    <Badge icon={Check} label="At goal" />
  ) : (
    <Badge tone="warning" label="Above goal" />
  );
}
