import Pill from 'lucide-react-native/icons/pill';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import type { Drug } from '@/domain/medications';
import { capitalizeText } from '@/domain/text';
import { FieldMessage } from '@/ui/FieldMessage';
import { ListRow } from '@/ui/ListRow';
import { MedicationPicker } from './MedicationPicker';

interface Props {
  /** Its name is empty until the user has chosen one. */
  value: Drug;
  error?: string;
  onChange: (drug: Drug) => void;
}

export function DrugField({ value, error, onChange }: Props) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isEmpty = value.name === '';
  return (
    <>
      <View className="-my-2">
        <ListRow
          icon={isEmpty ? Search : Pill}
          title={isEmpty ? 'Choose a medicine' : capitalizeText(value.name)}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <FieldMessage error={error} />
      {isPickerOpen && (
        <MedicationPicker onPick={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
