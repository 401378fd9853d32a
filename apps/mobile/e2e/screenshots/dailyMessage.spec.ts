import type { FakePush } from '../../dev/FakePush';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

declare const fakePush: FakePush;

test('notification permission', async ({ phone }) => {
  await phone.signIn('history');
  await phone.page.evaluate(() => {
    fakePush.permission = 'requestable';
    fakePush.promptResult = 'denied';
    window.dispatchEvent(new Event('focus'));
  });
  await phone.getByRole('button', 'Not now').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'notifications-prompt');

  await phone.pressButton('Allow notifications');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Daily message/);
  await phone.getByRole('button', 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'notifications-denied');
});
