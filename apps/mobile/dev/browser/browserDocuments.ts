import type { EmailDraft, TextFile } from '@/domain/documents';
import type { Documents } from '@/services/documents';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tagName: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tagName), properties);
}

async function downloadTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  createElement('a', { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

async function openDraftWindow({ subject, body, attachment }: EmailDraft): Promise<void> {
  const { fileName, html } = attachment;
  window
    .open()
    ?.document.body.append(
      createElement('h1', { innerText: subject }),
      createElement('p', { innerText: body }),
      createElement('h2', { innerText: fileName }),
      createElement('iframe', { title: fileName, srcdoc: html, width: '720', height: '1000' }),
    );
}

/** A page cannot write a PDF, so these stand-ins hand over the HTML that a phone would print. */
export const browserDocuments: Documents = {
  canComposeEmail: async () => true,
  composeEmail: openDraftWindow,
  sharePdf: ({ fileName, html }) =>
    downloadTextFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
  shareTextFile: downloadTextFile,
  removeTemporaryFiles: async () => {},
};
