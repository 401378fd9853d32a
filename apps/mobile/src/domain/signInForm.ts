import { z } from 'zod';

export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .regex(/^[^\s@,]+@[^\s@,]+\.[^\s@,.]+$/, 'Enter a full email address, like name@example.com.'),
});

/** Extracts the code from typed or pasted text, such as "123 456" or a sentence of the email. */
export function extractSignInCode(text: string): string {
  const codeText = /\d{3}[\s-]?\d{3}/.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
