import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { AccountSection } from '@/features/account/AccountSection';
import { selectSyncSummary } from '@/features/syncStatus/selectSyncSummary';
import { useAppSelector } from '@/store/hooks';
import { Header } from '@/ui/Header';
import { ListRow } from '@/ui/ListRow';
import { RowSection } from '@/ui/RowSection';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { IdentityCard } from './IdentityCard';
import { PreferencesSection } from './PreferencesSection';
import { SubscriptionCard } from './SubscriptionCard';

const aboutPages = [
  { title: 'Medical disclaimer', icon: Stethoscope, href: '/disclaimer' },
  { title: 'Sources', icon: LibraryBig, href: '/sources' },
  { title: 'Privacy policy', icon: ShieldCheck, href: '/privacy' },
  { title: 'Terms of use', icon: ScrollText, href: '/terms' },
];

export function SettingsScreen() {
  const syncSummary = useAppSelector(selectSyncSummary);
  return (
    <Screen header={<Header title="Settings" />}>
      <IdentityCard />
      <SubscriptionCard />
      <PreferencesSection />
      <RowSection title="Your data">
        <ListRow
          icon={syncSummary.icon}
          title="Sync"
          value={syncSummary.title}
          onPress={() => router.navigate('/sync-status')}
        />
        <ListRow
          icon={Download}
          title="Export your data"
          onPress={() => router.navigate('/export')}
        />
      </RowSection>
      <RowSection title="About">
        {aboutPages.map(({ title, icon, href }) => (
          <ListRow key={href} icon={icon} title={title} onPress={() => router.navigate(href)} />
        ))}
      </RowSection>
      <AccountSection />
      <Text variant="caption" color="secondary" className="pt-2 text-center">
        Evenstep {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
