import { useController } from 'react-hook-form';
import { RowGroup } from '@/ui/Card';
import { SwitchRow } from '@/ui/SwitchRow';
import { TimeRow } from '@/ui/TimeRow';
import type { ProfileForm } from './useProfileForm';

export function DailyMessageFields({ control }: Pick<ProfileForm, 'control'>) {
  const enabledField = useController({ control, name: 'messageEnabled' }).field;
  const timeField = useController({ control, name: 'messageTime' }).field;
  return (
    <RowGroup>
      <SwitchRow
        title="Daily message"
        subtitle="One short, private note a day"
        value={enabledField.value}
        onChange={enabledField.onChange}
      />
      {enabledField.value && (
        <TimeRow title="Message time" value={timeField.value} onChange={timeField.onChange} />
      )}
    </RowGroup>
  );
}
