/** What the preview and the PDF show in place of a section that has no content. */
export const emptyTexts = {
  graph: 'No uric acid readings in this period.',
  medicines: 'No medicines listed.',
  questions: 'No questions listed.',
};
