import { z } from 'zod';

const MAX_NOTE_LENGTH = 2000;
export const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LIST_LENGTH = 50;

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) =>
        `Use at most ${maxLength} characters. This has ${String(input).length}.`,
    });
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const optionalNoteSchema = noteSchema.transform((text) => text || null);
export const optionalShortTextSchema = shortTextSchema.transform((text) => text || null);

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 day" or "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
