import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/fieldSchemas';
import { premiumActions } from '@/testing/premiumActions';
import { fillField, pressButton, renderApp } from '@/testing/renderApp';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const OVERLONG_TEXT = 'a'.repeat(MAX_SHORT_TEXT_LENGTH + 1);

beforeEach(() => announce.mockClear());

test('a refused save is announced once', async () => {
  await renderApp('/flare-editor');

  await pressButton('Save flare');

  expect(announce.mock.calls).toEqual([['Not saved. Choose at least one joint.']]);
});

test('a save that two fields refuse is announced once', async () => {
  await renderApp('/flare-editor');
  await fillField('Something else', OVERLONG_TEXT);

  await pressButton('Save flare');

  expect(announce).toHaveBeenCalledTimes(1);
});

test('a repeated refusal is announced again', async () => {
  await renderApp('/flare-editor');
  await pressButton('Save flare');
  announce.mockClear();

  await pressButton('Save flare');

  expect(announce).toHaveBeenCalledTimes(1);
});

test('a field error is not announced when its toast disappears', async () => {
  await renderApp('/flare-editor');
  await pressButton('Save flare');
  announce.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(announce).not.toHaveBeenCalled();
});

test('a field error without a save is announced by its field', async () => {
  await renderApp('/flare-editor');
  await fillField('Something else', OVERLONG_TEXT);

  await pressButton('Add trigger');

  expect(announce.mock.calls).toEqual([[expect.stringContaining(`${MAX_SHORT_TEXT_LENGTH}`)]]);
});

test('a refusal by a list item is announced with its reason', async () => {
  await renderApp('/appointment-editor', { actions: premiumActions });
  await fillField('Doctor or clinic', 'Dr. Lee');
  await fillField('Question 1', OVERLONG_TEXT);

  await pressButton('Save appointment');

  expect(announce.mock.calls).toEqual([[expect.stringContaining(`${MAX_SHORT_TEXT_LENGTH}`)]]);
});
