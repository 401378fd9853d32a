export { FirstSyncScreen as default } from '@/features/signIn/FirstSyncScreen';
