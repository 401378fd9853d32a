import { clear, createStore, del, get, keys, set } from 'idb-keyval';
import type { MediaFiles } from '@/services/mediaFiles';

/** Keeps files in IndexedDB, and hands them out as object URLs. */
export function createBrowserMediaFiles(): MediaFiles {
  const store = createStore('media', 'files');
  const objectUrls = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob | undefined> {
    const content = await get<ArrayBuffer>(fileName, store);
    return content && new Blob([content]);
  }

  return {
    async importFile(temporaryUri, fileName) {
      await set(fileName, await (await fetch(temporaryUri)).arrayBuffer(), store);
      URL.revokeObjectURL(temporaryUri);
    },
    writeFile: (fileName, content) => set(fileName, content, store),
    async getUri(fileName) {
      const blob = await readBlob(fileName);
      if (!blob) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(blob);
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    async getFormPart(fileName, mimeType) {
      const blob = await readBlob(fileName);
      if (!blob) throw new Error(`No stored file has fileName=${fileName}.`);
      return new File([blob], fileName, { type: mimeType });
    },
    listFileNames: () => keys<string>(store),
    removeFile: (fileName) => del(fileName, store),
    removeAllFiles: () => clear(store),
    removeTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  };
}
