import { useState } from 'react';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/dates';
import { Button } from '@/ui/Button';
import type { DateTimeDialogProps } from '@/ui/DateTimeDialog';
import { Sheet } from '@/ui/Sheet';
import { useThemeName } from '@/ui/theme';
import { fontFamilies, fontSizes, radii, spacing } from '@/ui/tokens';

export function BrowserDateTimeDialog({
  title,
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  const colorScheme = useThemeName();
  const [parts, setParts] = useState({
    date: getLocalDate(initialValue),
    time: getLocalTime(initialValue),
  });
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={`Choose a ${mode}`}
        type={mode}
        value={parts[mode]}
        max={maximumDate && getLocalDate(maximumDate)}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          colorScheme,
          padding: spacing.card,
          borderRadius: radii.field,
          borderWidth: 1,
          fontFamily: fontFamilies.sans,
          fontSize: fontSizes.row[0],
        }}
      />
      <Button
        label="Done"
        isDisabled={parts[mode] === ''}
        onPress={() => onConfirm(combineDateAndTime(parts.date, parts.time))}
      />
    </Sheet>
  );
}
