import { readFile } from 'node:fs/promises';
import type { Phone } from './Phone';

/** Presses Share on the summary screen, and returns the HTML that a phone would print. */
export async function shareSummary(phone: Phone): Promise<string> {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.pressButton('Share'),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** From Home, opens the summary of the last 12 months. The account must have an appointment. */
export async function openYearSummary(phone: Phone) {
  await phone.pressButton(/^Appointments/);
  await phone.pressButton(/^Summary for your doctor/);
  await phone.getByRole('radio', '12 months').click();
}
