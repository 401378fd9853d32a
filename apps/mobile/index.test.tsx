import { render, screen, userEvent } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { AppRegistry } from 'react-native';

// The storage of a fresh install. jest-expo's own mocks return undefined in place of null.
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: jest.fn() }));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: { getItem: async () => null, getAllKeys: async () => [], multiSet: jest.fn() },
}));

// jest-expo's mock cannot generate a key.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  AESEncryptionKey: { generate: async () => ({ encoded: async () => 'key' }), import: jest.fn() },
  aesEncryptAsync: async () => ({ combined: async () => 'ciphertext' }),
}));

// jest-expo has no mock of Android's notification modules.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
}));

// Metro's runtime, the compiled style sheet and require.context exist only in a Metro bundle.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('./global.css', () => ({}));
const requirePrototype = Object.getPrototypeOf(require);

function loadRootComponent() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  requirePrototype.context = () => getMockContext('./app');
  jest.requireActual('./index');
  delete requirePrototype.context;
  const [, getComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  return getComponent();
}

const RootComponent = loadRootComponent();

test('the production entry boots from Welcome to a sign-in without demo accounts', async () => {
  jest.useFakeTimers();
  render(<RootComponent />);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'I understand' }));
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  expect(screen.queryByText('Demo accounts')).toBeNull();
});
