import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { formatTime } from '@/domain/dateFormats';
import { getInstantOfTime } from '@/domain/dates';
import { formatMeasurement, units } from '@/domain/units';
import { NotificationPermissionNotice } from '@/features/dailyMessage/NotificationPermissionNotice';
import { type Appearance, appearanceChanged } from '@/store/deviceSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectProfile } from '@/store/recordSelectors';
import { ListRow } from '@/ui/ListRow';
import type { Option } from '@/ui/options';
import { RowSection } from '@/ui/RowSection';
import { SegmentedControl } from '@/ui/SegmentedControl';

const appearanceOptions: Option<Appearance>[] = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function openProfileEditor(): void {
  router.navigate('/profile-editor');
}

export function PreferencesSection() {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const appearance = useAppSelector((state) => state.device.appearance);
  if (!profile) return null;
  const { uricUnit, weightUnit, uricGoal, messageEnabled, messageTime } = profile;

  return (
    <>
      <RowSection title="Preferences">
        <ListRow
          icon={Ruler}
          title="Units"
          value={`${units[uricUnit].label}, ${units[weightUnit].label}`}
          onPress={openProfileEditor}
        />
        <ListRow
          icon={Target}
          title="Uric acid goal"
          value={uricGoal === null ? 'Not set' : formatMeasurement(uricGoal, uricUnit)}
          onPress={openProfileEditor}
        />
        <ListRow
          icon={Bell}
          title="Daily message"
          value={messageEnabled ? formatTime(getInstantOfTime(messageTime)) : 'Off'}
          onPress={openProfileEditor}
        />
        <View className="pb-3">
          <ListRow icon={SunMoon} title="Appearance" />
          <SegmentedControl
            label="Appearance"
            options={appearanceOptions}
            value={appearance}
            onChange={(value) => dispatch(appearanceChanged(value))}
          />
        </View>
      </RowSection>
      {messageEnabled && <NotificationPermissionNotice />}
    </>
  );
}
