import { useState } from 'react';
import type { RecordReference } from '@/domain/records';
import { useAppStore } from '@/store/hooks';
import { selectRecord } from '@/store/recordSelectors';

interface EditConflict {
  /** Whether the stored record is another revision than the one that the editor last knew. */
  hasConflict: () => boolean;
  /** Makes the stored revision the known one. */
  acceptStoredRevision: () => void;
}

/** Detects an edit that another phone made to `reference` after this editor opened. */
export function useEditConflict({ recordType, id }: RecordReference): EditConflict {
  const store = useAppStore();
  const getStoredUpdatedAt = () => selectRecord(store.getState(), recordType, id)?.updatedAt;
  const [knownUpdatedAt, setKnownUpdatedAt] = useState(getStoredUpdatedAt);

  return {
    hasConflict() {
      const storedUpdatedAt = getStoredUpdatedAt();
      // `writeRecords` reports a deletion.
      return storedUpdatedAt !== undefined && storedUpdatedAt !== knownUpdatedAt;
    },
    acceptStoredRevision: () => setKnownUpdatedAt(getStoredUpdatedAt()),
  };
}
