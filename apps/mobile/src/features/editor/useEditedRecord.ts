import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { RecordType, StoredRecord } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';
import { useAppStore } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';

/**
 * Returns the record that the route's `id` names, as it was when the editor opened. A new record
 * gets its id here, so that a repeated save writes the same record.
 */
export function useEditedRecord<Type extends RecordType>(
  recordType: Type,
): { id: string; record: StoredRecord<Type> | undefined } {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { generateId } = useServices();
  const store = useAppStore();
  const [editedRecord] = useState(() => {
    const record = selectRecord(store.getState(), recordType, id);
    return { id: record?.id ?? generateId(), record };
  });
  return editedRecord;
}
