import Lock from 'lucide-react-native/icons/lock';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Badge } from '@/ui/Badge';

/** Marks a control that leads to the Paywall. Members see nothing. */
export function PremiumBadge() {
  const hasPremium = useAppSelector(selectHasPremium);
  return hasPremium ? null : <Badge icon={Lock} label="Premium" />;
}
