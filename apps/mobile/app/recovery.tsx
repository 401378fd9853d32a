export { RecoveryScreen as default } from '@/features/shell/RecoveryScreen';
