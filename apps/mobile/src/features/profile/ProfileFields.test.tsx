import { screen } from '@testing-library/react-native';
import { selectProfile } from '@/store/recordSelectors';
import {
  fillField,
  pressButton,
  pressControl,
  readStoredState,
  renderApp,
} from '@/testing/renderApp';

test('changing the unit converts the displayed goal', async () => {
  await renderApp('/profile-editor', { profile: { uricGoal: 6 } });

  await pressControl('radio', 'mmol/L');

  expect(screen.getByLabelText('Uric acid goal')).toHaveDisplayValue('0.36');
});

test('changing the unit leaves the stored goal unchanged', async () => {
  const services = await renderApp('/profile-editor', { profile: { uricGoal: 6 } });

  await pressControl('radio', 'mmol/L');
  await pressButton('Save profile');

  expect(selectProfile(await readStoredState(services))).toMatchObject({
    uricUnit: 'mmol',
    uricGoal: 6,
  });
});

test('a goal typed before its unit is chosen stays as typed', async () => {
  await renderApp('/profile-editor');

  await fillField('Uric acid goal', '360');
  await pressControl('radio', 'µmol/L');

  expect(screen.getByLabelText('Uric acid goal')).toHaveDisplayValue('360');
});
