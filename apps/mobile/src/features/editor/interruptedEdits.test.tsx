import { act, screen } from '@testing-library/react-native';
import type { RecordType } from '@/domain/records';
import { selectFlares } from '@/store/recordSelectors';
import {
  createAppointmentData,
  createChange,
  createFlareData,
  createMedicationData,
  createProfileData,
  createReadingData,
} from '@/testing/factories';
import { mockDeepLinks, pullChange, rejectSession } from '@/testing/interruptions';
import { premiumActions } from '@/testing/premiumActions';
import { fillField, pressButton, readStoredState, renderApp } from '@/testing/renderApp';

const TYPED_TEXT = 'Typed here';
const REMOTE_UPDATED_AT = '2027-01-15T10:00:00.000Z';

const recordData = {
  user: createProfileData(),
  flare: createFlareData(),
  reading: createReadingData(),
  appointment: createAppointmentData(),
  medication: createMedicationData(),
  tophiStatus: { status: 'none', recordedAt: '2027-01-10', note: null },
} as const;

interface Editor {
  path: string;
  recordType: RecordType & keyof typeof recordData;
  id: string;
  label: string;
}

const flareEditor: Editor = {
  path: 'flare-editor',
  recordType: 'flare',
  id: 'flare-0',
  label: 'Notes',
};

const editors: Editor[] = [
  flareEditor,
  { path: 'reading-editor', recordType: 'reading', id: 'reading-0', label: 'Note' },
  { path: 'appointment-editor', recordType: 'appointment', id: 'appointment-0', label: 'Notes' },
  { path: 'medicine-editor', recordType: 'medication', id: 'medication-0', label: 'Note' },
  { path: 'dose-editor', recordType: 'medication', id: 'medication-0', label: 'New dose' },
  { path: 'tophi-editor', recordType: 'tophiStatus', id: 'tophiStatus-0', label: 'Note' },
  { path: 'profile-editor', recordType: 'user', id: 'user-1', label: 'Your name' },
];

async function typeInEditor({ path, recordType, id, label }: Editor) {
  const services = await renderApp(`/${path}?id=${id}`, {
    actions: premiumActions,
    records: { [recordType]: [recordData[recordType]] },
  });
  await fillField(label, TYPED_TEXT);
  return services;
}

function createRemoteEdit({ recordType, id }: Editor) {
  return createChange(recordType, id, recordData[recordType], REMOTE_UPDATED_AT);
}

describe.each(editors)('$path', (editor) => {
  test('keeps typed text after a 401', async () => {
    const services = await typeInEditor(editor);

    await rejectSession(services);

    expect(screen.getByText('You were signed out.')).toBeOnTheScreen();
    expect(screen.getByLabelText(editor.label)).toHaveDisplayValue(TYPED_TEXT);
  });

  test('asks before it overwrites an edit from another phone', async () => {
    const services = await typeInEditor(editor);
    await pullChange(services, createRemoteEdit(editor));

    await pressButton(/^Save/);

    expect(screen.getByRole('button', { name: 'Save my version' })).toBeOnTheScreen();
  });
});

test.each(editors.filter(({ recordType }) => recordType !== 'user'))(
  '$path keeps typed text and refuses to save after a deletion on another phone',
  async (editor) => {
    const services = await typeInEditor(editor);
    await pullChange(services, createChange(editor.recordType, editor.id, null));

    await pressButton(/^Save/);

    expect(screen.getByText(/deleted on another phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText(editor.label)).toHaveDisplayValue(TYPED_TEXT);
  },
);

test.each(editors.filter(({ path }) => /appointment|tophi/.test(path)))(
  '$path keeps typed text when premium expires',
  async (editor) => {
    const { events } = await typeInEditor(editor);

    jest.setSystemTime(new Date(2100, 0));
    await act(async () => events.emit('foreground'));

    expect(screen.getByLabelText(editor.label)).toHaveDisplayValue(TYPED_TEXT);
  },
);

describe('after an edit on another phone', () => {
  test.each([
    ['Save my version', TYPED_TEXT],
    ['Keep editing', recordData.flare.notes],
  ])('"%s" leaves the stored notes as "%s"', async (buttonName, expected) => {
    const services = await typeInEditor(flareEditor);
    await pullChange(services, createRemoteEdit(flareEditor));

    await pressButton('Save flare');
    await pressButton(buttonName);

    expect(selectFlares(await readStoredState(services))).toMatchObject([{ notes: expected }]);
  });
});

test('a save that is repeated after a failed write is not a conflict', async () => {
  const services = await typeInEditor(flareEditor);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const encrypt = jest.spyOn(services.cipher, 'encrypt').mockRejectedValue(new Error('I/O error'));
  await pressButton('Save flare');
  encrypt.mockRestore();

  await pressButton('Save flare');

  expect(await screen.findByRole('button', { name: 'Flare now' })).toBeOnTheScreen();
});

test.each(['', 'readings', 'settings', 'care-plan', 'reading-editor'])(
  'a deep link to /%s leaves an open editor in front',
  async (path) => {
    const openDeepLink = mockDeepLinks();
    await typeInEditor(flareEditor);

    await openDeepLink(path);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(TYPED_TEXT);
  },
);

test('a deep link opens its screen once the editor has closed', async () => {
  const openDeepLink = mockDeepLinks();
  await typeInEditor(flareEditor);
  await pressButton('Save flare');

  await openDeepLink('settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a notification tap does not end a recording', async () => {
  const { push } = await renderApp('/flare/flare-0', {
    actions: premiumActions,
    records: { flare: [recordData.flare] },
  });
  await pressButton('Voice memo');
  await pressButton('Start recording');

  await act(async () => push.tapNotification());

  expect(screen.getByRole('button', { name: 'Stop and keep' })).toBeOnTheScreen();
});
