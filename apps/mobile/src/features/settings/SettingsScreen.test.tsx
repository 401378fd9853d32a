import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { premiumActions } from '@/testing/premiumActions';
import { pressButton, pressControl, readStoredState, renderApp } from '@/testing/renderApp';

test('each preference shows its value', async () => {
  await renderApp('/settings', {
    profile: {
      displayName: 'Pat',
      uricUnit: 'umol',
      weightUnit: 'lb',
      uricGoal: 360 / 59.48,
      messageTime: '19:30',
    },
  });

  for (const value of ['Pat', 'µmol/L, lb', '360.0 µmol/L', '7:30 PM'])
    expect(screen.getByRole('button', { name: value })).toBeOnTheScreen();
});

test('a switched-off daily message shows no time', async () => {
  await renderApp('/settings', { profile: { messageEnabled: false } });

  expect(screen.getByRole('button', { name: 'Daily message' })).toHaveTextContent(/Off$/);
});

test.each([
  ['Add your name', 'Your profile'],
  ['Uric acid goal', 'Your profile'],
  ['Medical disclaimer', /No clinician has reviewed/],
  ['Privacy policy', /We never sell your data/],
  ['Terms of use', /A subscription renews automatically/],
  ['Sources', /courtesy of the U.S. National Library of Medicine/],
])('"%s" opens its screen', async (rowTitle, expectedText) => {
  await renderApp('/settings');

  await pressButton(rowTitle);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the chosen appearance is stored', async () => {
  const services = await renderApp('/settings');

  await pressControl('radio', 'Dark');

  await waitFor(async () =>
    expect((await readStoredState(services)).device.appearance).toBe('dark'),
  );
});

test('a member manages the subscription in the store that bills it', async () => {
  await renderApp('/settings', { actions: premiumActions });

  await pressButton('Manage your subscription in the App Store');

  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
