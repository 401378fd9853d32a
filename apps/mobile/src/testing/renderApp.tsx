import type { UnknownAction } from '@reduxjs/toolkit';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { ServicesContext } from '@/services/ServicesContext';
import { openStore } from '@/store/openStore';
import { TAB_ROLE } from '@/ui/BottomBar';
import { DateTimeDialogContext, type DateTimeDialogProps } from '@/ui/DateTimeDialog';
import { createTestServices, type TestServices } from './createTestServices';
import { flushStore, openSignedInStore, type TestAccount } from './openSignedInStore';

/** The local time at which every screen test starts: Friday 15 January 2027, noon. */
export const TEST_NOW = new Date(2027, 0, 15, 12);

// With an empty cache, transforming the routes inside the first test would exceed its timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

function TypedDateTimeDialog({ onConfirm }: DateTimeDialogProps) {
  return <TextInput testID="date-time-dialog" onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** Launches the whole app on whatever `services` has stored. */
export async function launchApp(services: TestServices, url = '/') {
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <DateTimeDialogContext value={TypedDateTimeDialog}>{children}</DateTimeDialogContext>
      </ServicesContext>
    ),
  });
  await screen.findAllByText(/./);
}

interface RenderOptions extends TestAccount {
  services?: TestServices;
  /** Dispatched before the launch, to arrange persisted state other than records. */
  actions?: UnknownAction[];
}

/** Launches the app at `url` for a signed-in user, with fake timers set to TEST_NOW. */
export async function renderApp(
  url: string,
  { services = createTestServices(), actions = [], ...account }: RenderOptions = {},
) {
  jest.useFakeTimers({ now: TEST_NOW });
  const store = await openSignedInStore(services, account);
  actions.forEach((action) => store.dispatch(action));
  await flushStore(store);
  await launchApp(services, url);
  return services;
}

/** Returns the state that a relaunch would load. */
export async function readStoredState(services: TestServices) {
  return (await openStore(services)).store.getState();
}

export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'tab',
  name: string | RegExp,
) {
  await userEvent.press(await screen.findByRole(role === 'tab' ? TAB_ROLE : role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Completes an open date or time dialog with a local time, as `YYYY-MM-DDTHH:mm`. */
export async function completePicker(localDateTime: string) {
  const dialog = await screen.findByTestId('date-time-dialog');
  await act(async () => fireEvent.changeText(dialog, localDateTime));
}
