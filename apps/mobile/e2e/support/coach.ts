import type { Phone } from './Phone';
import { connectToAccount } from './server';

export const FREE_QUESTIONS = ['What is gout?', 'Do cherries help gout?', 'Is beer bad for gout?'];

/** Asks questions in the account `email`, as another phone would. */
export async function seedQuestions(email: string, questions: string[]) {
  const client = await connectToAccount(email);
  for (const question of questions) await client.post('/coach', { question });
}

export async function askQuestion(phone: Phone, question: string) {
  await phone.fillField('Your question', question);
  await phone.pressButton('Send question');
}
