import { downloadMedia } from '@/api/media';
import { getAttachmentFileName, resolveTakenAt } from '@/domain/attachments';
import { type Attachment, getRecordData } from '@/domain/records';
import type { PickedPhoto } from '@/services/photos';
import type { Recording } from '@/services/useVoiceRecorder';
import { draftCreated, draftsReleased } from './attachmentDraftsSlice';
import { selectRecord } from './recordSelectors';
import { type RecordWrite, writeRecords } from './recordThunks';
import type { AppThunk } from './types';
import { uploadsQueued } from './uploadsSlice';

type DraftFields = Pick<Attachment, 'flareId' | 'kind' | 'durationSec' | 'takenAt'>;

function createDraft(temporaryUri: string, fields: DraftFields): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const draft = {
      ...fields,
      id: services.generateId(),
      mediaId: null,
      updatedAt: fields.takenAt,
    };
    // The draft precedes its file, because a file without a draft or a record is removed.
    dispatch(draftCreated(draft));
    await services.mediaFiles.importFile(temporaryUri, getAttachmentFileName(draft));
    return draft.id;
  };
}

/** Compresses `photo` into durable storage, and returns the id of its draft. */
export function createPhotoDraft(flareId: string, photo: PickedPhoto): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const takenAt = resolveTakenAt(photo.exifDateTime, services.getCurrentTimeMs());
    const uri = await services.photos.compressPhoto(photo.uri);
    return dispatch(createDraft(uri, { flareId, kind: 'photo', durationSec: null, takenAt }));
  };
}

/** Moves a recording into durable storage, and returns the id of its draft. */
export function createMemoDraft(
  flareId: string,
  { uri, durationSec }: Recording,
): AppThunk<Promise<string>> {
  return (dispatch, _getState, { services }) => {
    const takenAt = new Date(services.getCurrentTimeMs() - durationSec * 1000).toISOString();
    return dispatch(createDraft(uri, { flareId, kind: 'audio', durationSec, takenAt }));
  };
}

/** Saves drafts and queues their uploads, in one disk write with `precedingWrites`. */
export function saveDrafts(
  draftIds: string[],
  precedingWrites: RecordWrite[] = [],
): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const draftWrites = getState()
      .attachmentDrafts.filter((draft) => draftIds.includes(draft.id))
      .map((draft): RecordWrite => ({
        recordType: 'attachment',
        id: draft.id,
        data: getRecordData(draft),
      }));
    dispatch(uploadsQueued(draftIds));
    const diskWrite = dispatch(writeRecords([...precedingWrites, ...draftWrites]));
    // A refused write stores no record, so its drafts stay.
    dispatch(draftsReleased(draftIds.filter((id) => selectRecord(getState(), 'attachment', id))));
    return diskWrite;
  };
}

/**
 * Returns the local URI of the attachment's file, and downloads the file if this phone lacks it.
 * Returns null while it is not uploaded yet or the phone is offline.
 */
export function loadAttachmentFile(
  attachment: Pick<Attachment, 'id' | 'kind' | 'mediaId'>,
): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { api, services: { mediaFiles } }) => {
    const fileName = getAttachmentFileName(attachment);
    const uri = await mediaFiles.getUri(fileName);
    if (uri !== null || attachment.mediaId === null || !getState().runtime.isOnline) return uri;
    await mediaFiles.writeFile(fileName, await downloadMedia(api, attachment.mediaId));
    return mediaFiles.getUri(fileName);
  };
}
