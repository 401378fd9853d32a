import { createSelector } from '@reduxjs/toolkit';
import { attachmentKinds } from '@/domain/attachments';
import { formatFullDate } from '@/domain/dateFormats';
import { getLocalDate } from '@/domain/dates';
import { formatJoints } from '@/domain/joints';
import {
  getRecordKey,
  type RecordReference,
  type RecordType,
  type StoredRecord,
} from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { readingTypeLabels } from '@/domain/units';
import type { RecordsState } from '@/store/recordsState';
import type { RootState } from '@/store/types';

interface Description {
  subtitle?: string;
  /** The screen on which the record can be corrected. */
  href?: string;
}

export interface UnsyncedItem extends Description {
  id: string;
  title: string;
  /** Whether sync has stopped retrying it. */
  isBlocked: boolean;
}

const nouns: Record<RecordType, string> = {
  user: 'profile',
  flare: 'flare',
  attachment: 'attachment',
  reading: 'reading',
  appointment: 'appointment',
  tophiStatus: 'tophi entry',
  lessonProgress: 'finished lesson',
  medication: 'medicine',
};

function formatDay(dateOrInstant: string): string {
  return formatFullDate(getLocalDate(dateOrInstant));
}

const describers: { [Type in RecordType]: (record: StoredRecord<Type>) => Description } = {
  user: () => ({ subtitle: 'Name, units, goal and daily message', href: '/profile-editor' }),
  flare: ({ id, joints, startDate }) => ({
    subtitle: `${formatJoints(joints)} · ${formatDay(startDate)}`,
    href: `/flare-editor?id=${id}`,
  }),
  attachment: ({ flareId, kind, takenAt }) => ({
    subtitle: `${capitalizeText(attachmentKinds[kind].noun)} · ${formatDay(takenAt)}`,
    href: `/flare/${flareId}`,
  }),
  reading: ({ id, type, measuredAt }) => ({
    subtitle: `${readingTypeLabels[type]} · ${formatDay(measuredAt)}`,
    href: `/reading-editor?id=${id}`,
  }),
  appointment: ({ id, date }) => ({
    subtitle: formatDay(date),
    href: `/appointment-editor?id=${id}`,
  }),
  tophiStatus: ({ id, recordedAt }) => ({
    subtitle: formatDay(recordedAt),
    href: `/tophi-editor?id=${id}`,
  }),
  lessonProgress: ({ completedAt }) => ({ subtitle: formatDay(completedAt) }),
  medication: ({ id, name }) => ({ subtitle: name, href: `/medicine-editor?id=${id}` }),
};

function describeRecord<Type extends RecordType>(
  byType: RecordsState['byType'],
  recordType: Type,
  id: string,
): Description & { title: string } {
  const record = byType[recordType][id];
  if (!record) return { title: `Deleted ${nouns[recordType]}` };
  return { title: capitalizeText(nouns[recordType]), ...describers[recordType](record) };
}

/** Returns one item per queued record or unfinished upload. */
export const selectUnsyncedItems = createSelector(
  [(state: RootState) => state.account.records, (state: RootState) => state.account.uploads],
  ({ byType, queue }, uploads): UnsyncedItem[] => {
    const entries = new Map<string, RecordReference & { isBlocked: boolean }>();
    for (const [id, { status }] of Object.entries(uploads)) {
      const entry = { recordType: 'attachment', id, isBlocked: status === 'failed' } as const;
      entries.set(getRecordKey(entry), entry);
    }
    for (const [key, entry] of Object.entries(queue))
      entries.set(key, { ...entry, isBlocked: entry.isRejected });

    return [...entries].map(([key, { recordType, id, isBlocked }]) => ({
      id: key,
      isBlocked,
      ...describeRecord(byType, recordType, id),
    }));
  },
);
