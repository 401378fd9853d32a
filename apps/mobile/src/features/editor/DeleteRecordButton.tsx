import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, useState } from 'react';
import { Button } from '@/ui/Button';
import { DeleteRecordSheet } from './DeleteRecordSheet';

export function DeleteRecordButton(
  props: Omit<ComponentProps<typeof DeleteRecordSheet>, 'onClose'>,
) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        size="medium"
        icon={Trash}
        label={`Delete ${props.noun}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteRecordSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
