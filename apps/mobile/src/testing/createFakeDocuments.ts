import type { EmailDraft, PdfDocument, TextFile } from '@/domain/documents';

/** Records what the app hands to other apps. */
export function createFakeDocuments() {
  const emailDrafts: EmailDraft[] = [];
  const sharedPdfs: PdfDocument[] = [];
  const sharedTextFiles: TextFile[] = [];
  return {
    emailDrafts,
    sharedPdfs,
    sharedTextFiles,
    canComposeEmail: async () => true,
    composeEmail: async (draft: EmailDraft) => void emailDrafts.push(draft),
    sharePdf: async (document: PdfDocument) => void sharedPdfs.push(document),
    shareTextFile: async (file: TextFile) => void sharedTextFiles.push(file),
    removeTemporaryFiles: async (_modifiedBeforeMs: number) => {},
  };
}
