import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';

/** Marks a control that leads to the Paywall. Members see nothing. */
export function PremiumBadge({ isIconOnly = false }: { isIconOnly?: boolean }) {
  const hasPremium = useAppSelector(selectHasPremium);
  if (hasPremium) return null;
  if (!isIconOnly) return <Badge icon={Lock} label="Premium" />;
  return (
    <View role="img" aria-label="Premium" className="-mr-2">
      <Icon source={Lock} color="secondary" size={18} />
    </View>
  );
}
