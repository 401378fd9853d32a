import { MS_PER_DAY } from '@/domain/dates';
import type { Phone } from './Phone';
import { connectToAccount } from './server';

/** Starts or ends the trial of the account `email`, as a verified store receipt would. */
export async function setTrialStatus(email: string, status: 'trial' | 'expired') {
  const expiresAt = new Date(Date.now() + (status === 'trial' ? 7 * MS_PER_DAY : 0));
  const receipt = {
    subscriptionId: email,
    productId: 'evenstep.premium.yearly',
    status,
    expiresAt,
  };
  const client = await connectToAccount(email);
  await client.post('/entitlements/verify', {
    source: 'appstore',
    receipt: JSON.stringify(receipt),
  });
}

/** Signs in to an empty account with a running trial, and returns its email address. */
export async function signInWithTrial(phone: Phone) {
  const email = await phone.signIn('new');
  const trialResponse = phone.page.waitForResponse(
    async (response) =>
      response.url().endsWith('/entitlements') && (await response.text()).includes('"trial"'),
  );
  await setTrialStatus(email, 'trial');
  await trialResponse;
  return email;
}

export async function drawPhoto({ page }: Phone, size = { width: 600, height: 800 }) {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    const gradient = context.createRadialGradient(
      width / 2,
      height / 2,
      0,
      width / 2,
      height / 2,
      width / 2,
    );
    gradient.addColorStop(0, 'indianred');
    gradient.addColorStop(1, 'burlywood');
    context.fillStyle = gradient;
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL('image/jpeg');
  }, size);
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

export async function choosePhotos(phone: Phone, contents: Buffer[]) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.pressButton('Choose photo'),
  ]);
  await chooser.setFiles(
    contents.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

export function getPhotoTiles(phone: Phone) {
  return phone.getByRole('button', /^Open photo from/);
}

export async function startKneeFlare(phone: Phone) {
  await phone.pressButton('Log flare');
  await phone.getByRole('checkbox', 'Right knee').click();
}

/** From Home, saves a flare with one photo and opens its detail screen. */
export async function logFlareWithPhoto(phone: Phone, size?: { width: number; height: number }) {
  await startKneeFlare(phone);
  await choosePhotos(phone, [await drawPhoto(phone, size)]);
  await getPhotoTiles(phone).waitFor();
  await phone.pressButton('Save flare');
  await phone.pressButton(/^Right knee/);
}
