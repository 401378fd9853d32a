import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { type EmailDraft, PAGE_MARGIN, type PdfDocument, type TextFile } from '@/domain/documents';

/**
 * Hands files to other apps. On Android the receiving app can read a file after the call has
 * resolved, so each file stays in the cache until `removeTemporaryFiles` removes it.
 */
export interface Documents {
  /** Android reports whether a mail app is installed, not whether it has an account. */
  canComposeEmail: () => Promise<boolean>;
  composeEmail: (draft: EmailDraft) => Promise<void>;
  sharePdf: (document: PdfDocument) => Promise<void>;
  shareTextFile: (file: TextFile) => Promise<void>;
  removeTemporaryFiles: (modifiedBeforeMs: number) => Promise<void>;
}

const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];

function openTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'documents');
  directory.create({ idempotent: true });
  return directory;
}

async function printPdf({ fileName, html }: PdfDocument): Promise<File> {
  const usesLetter = LETTER_REGION_CODES.includes(getLocales()[0].regionCode ?? '');
  const { uri } = await printToFileAsync({
    html,
    ...(usesLetter ? LETTER_SIZE : A4_SIZE),
    margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
    // By default Android's web view scales text by the system font size.
    textZoom: 100,
  });
  const file = new File(openTemporaryDirectory(), fileName);
  await new File(uri).move(file, { overwrite: true });
  return file;
}

export const deviceDocuments: Documents = {
  canComposeEmail: isAvailableAsync,

  async composeEmail({ subject, body, attachment }) {
    const { uri } = await printPdf(attachment);
    await composeAsync({ subject, body, attachments: [uri] });
  },

  async sharePdf(document) {
    const { uri } = await printPdf(document);
    await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(openTemporaryDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async removeTemporaryFiles(modifiedBeforeMs) {
    for (const entry of openTemporaryDirectory().list()) {
      if (entry instanceof File && (entry.lastModified ?? 0) < modifiedBeforeMs) entry.delete();
    }
  },
};
