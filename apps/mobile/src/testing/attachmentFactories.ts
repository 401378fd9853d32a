import type { RecordData } from '@/domain/records';

/** Returns an uploaded photo of the first test flare. */
export function createAttachmentData(
  overrides: Partial<RecordData<'attachment'>> = {},
): RecordData<'attachment'> {
  return {
    flareId: 'flare-0',
    kind: 'photo',
    durationSec: null,
    takenAt: new Date(2026, 2, 1, 9).toISOString(),
    mediaId: 'media-1',
    ...overrides,
  };
}
