import { Platform } from 'react-native';
import { AppRoot } from '@/AppRoot';
import { SignInShortcutsContext } from '@/features/signIn/SignInShortcutsContext';
import { DateTimeDialogContext } from '@/ui/DateTimeDialog';
import { FakeStoreSheet } from './billing/FakeStoreSheet';
import { BrowserDateTimeDialog } from './browser/BrowserDateTimeDialog';
import { BrowserFontScale } from './browser/BrowserFontScale';
import { BrowserStyles } from './browser/BrowserStyles';
import { createDevServices } from './createDevServices';
import { DemoAccounts } from './DemoAccounts';

const services = createDevServices();

export function DevRoot() {
  const app = (
    <SignInShortcutsContext value={(onVerified) => <DemoAccounts onVerified={onVerified} />}>
      <AppRoot services={services} />
      <FakeStoreSheet />
    </SignInShortcutsContext>
  );
  return Platform.OS === 'web' ? (
    <DateTimeDialogContext value={BrowserDateTimeDialog}>
      <BrowserStyles />
      <BrowserFontScale>{app}</BrowserFontScale>
    </DateTimeDialogContext>
  ) : (
    app
  );
}
