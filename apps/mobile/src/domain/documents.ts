/** In points. iOS takes the margin from a print option, and Android from the document's CSS. */
export const PAGE_MARGIN = 40;

export interface PdfDocument {
  fileName: string;
  /** Self-contained: the printing web view loads no files and runs no scripts. */
  html: string;
}

export interface EmailDraft {
  subject: string;
  body: string;
  attachment: PdfDocument;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}
