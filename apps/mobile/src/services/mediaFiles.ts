import { Directory, File, Paths } from 'expo-file-system';

/** Durable storage of photos and voice memos. Files go by name, because iOS moves the directory. */
export interface MediaFiles {
  /** Moves a temporary file into durable storage. */
  importFile: (temporaryUri: string, fileName: string) => Promise<void>;
  writeFile: (fileName: string, content: ArrayBuffer) => Promise<void>;
  /** Returns null if the file is not on this phone. */
  getUri: (fileName: string) => Promise<string | null>;
  /** Returns the file as a FormData value. */
  getFormPart: (fileName: string, mimeType: string) => Promise<Blob>;
  listFileNames: () => Promise<string[]>;
  removeFile: (fileName: string) => Promise<void>;
  removeAllFiles: () => Promise<void>;
  removeTemporaryFile: (temporaryUri: string) => Promise<void>;
}

function getMediaDirectory(): Directory {
  return new Directory(Paths.document, 'media');
}

function getFile(fileName: string): File {
  return new File(getMediaDirectory(), fileName);
}

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function importFile(temporaryUri: string, fileName: string): Promise<void> {
  getMediaDirectory().create({ idempotent: true });
  // A synchronous rename keeps two downloads of one file from interleaving.
  new File(temporaryUri).moveSync(getFile(fileName), { overwrite: true });
}

export const nativeMediaFiles: MediaFiles = {
  importFile,

  async writeFile(fileName, content) {
    // An interrupted write must not leave a truncated file under the final name.
    const temporaryFile = new File(Paths.cache, fileName);
    temporaryFile.write(new Uint8Array(content));
    await importFile(temporaryFile.uri, fileName);
  },

  async getUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  async getFormPart(fileName, mimeType) {
    // React Native's FormData streams such a part from disk. The DOM's types do not describe it.
    return { uri: getFile(fileName).uri, name: fileName, type: mimeType } as unknown as Blob;
  },

  async listFileNames() {
    const directory = getMediaDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  removeFile: async (fileName) => removeIfPresent(getFile(fileName)),
  removeAllFiles: async () => removeIfPresent(getMediaDirectory()),

  async removeTemporaryFile(temporaryUri) {
    // A picked photo's URI outside the cache is the user's original.
    if (temporaryUri.startsWith(Paths.cache.uri)) removeIfPresent(new File(temporaryUri));
  },
};
