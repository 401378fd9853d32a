import type { ApiClient } from './client';
import type { ResponseBody } from './types';

/** Allows the longest voice memo to transfer at 100 kbit/s. */
const TRANSFER_TIMEOUT_MS = 240_000;

/** Returns the media id. Repeating an upload returns the same one. */
export async function uploadMedia(
  api: ApiClient,
  attachmentId: string,
  file: Blob,
): Promise<string> {
  const form = new FormData();
  form.append('attachmentId', attachmentId);
  form.append('file', file);
  const { mediaId } = await api.request<ResponseBody<'/media', 'post'>>({
    method: 'post',
    url: '/media',
    data: form,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return mediaId;
}

export function downloadMedia(api: ApiClient, mediaId: string): Promise<ArrayBuffer> {
  return api.request({
    url: `/media/${mediaId}`,
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
}
