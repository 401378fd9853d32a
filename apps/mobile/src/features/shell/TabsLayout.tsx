import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import { View } from 'react-native';
import { useNotificationTaps } from '@/features/dailyMessage/useNotificationTaps';
import { BottomBar, type BottomBarItem } from '@/ui/BottomBar';
import { HeaderBar } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Wordmark } from '@/ui/Logo';

const tabs: BottomBarItem[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'flares', label: 'Flares', icon: Flame },
  { name: 'coach', label: 'Coach', icon: MessageCircle, isRaised: true },
  { name: 'readings', label: 'Readings', icon: ChartLine },
  { name: 'learn', label: 'Learn', icon: BookOpen },
];

function TabHeader() {
  return (
    <HeaderBar>
      <View className="flex-1 flex-row items-center justify-between px-2">
        <View className="w-touch" />
        <Wordmark size={24} color="primary" />
        <IconButton
          variant="tinted"
          icon={User}
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
    </HeaderBar>
  );
}

export function TabsLayout() {
  useNotificationTaps();
  return (
    <>
      <TabHeader />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <BottomBar
            items={tabs}
            selectedName={state.routes[state.index]?.name ?? 'index'}
            onSelect={(name) => navigation.navigate(name)}
          />
        )}
      >
        {tabs.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </>
  );
}
