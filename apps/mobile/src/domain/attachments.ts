import dayjs from 'dayjs';
import { countDaysBetween, getLocalDate, MIN_DATE } from './dates';
import type { Attachment } from './records';
import { formatCount } from './text';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_PHOTO_SIDE_PX = 2048;
export const MAX_MEMO_DURATION_SEC = 300;

export const attachmentKinds = {
  photo: { noun: 'photo', extension: 'jpg', mimeType: 'image/jpeg' },
  audio: { noun: 'voice memo', extension: 'm4a', mimeType: 'audio/mp4' },
};

export function getAttachmentFileName({ id, kind }: Pick<Attachment, 'id' | 'kind'>): string {
  return `${id}.${attachmentKinds[kind].extension}`;
}

/** Returns `attachments` oldest first. */
export function sortAttachments(attachments: readonly Attachment[]): Attachment[] {
  return [...attachments].sort(
    (left, right) => Date.parse(left.takenAt) - Date.parse(right.takenAt),
  );
}

/** Converts an EXIF local time, `YYYY:MM:DD HH:mm:ss`. A missing or invalid one gives `nowMs`. */
export function resolveTakenAt(exifDateTime: string | undefined, nowMs: number): string {
  const localDateTime = exifDateTime?.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') ?? '';
  const takenAtMs = dayjs(localDateTime).valueOf();
  const isValid = localDateTime >= MIN_DATE && takenAtMs <= nowMs;
  return new Date(isValid ? takenAtMs : nowMs).toISOString();
}

/** Returns "1:05". */
export function formatDuration(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatPhotoInterval(first: Attachment, second: Attachment): string {
  const dayCount = countDaysBetween(getLocalDate(first.takenAt), getLocalDate(second.takenAt));
  return dayCount === 0 ? 'Same day' : `${formatCount(Math.abs(dayCount), 'day')} apart`;
}
