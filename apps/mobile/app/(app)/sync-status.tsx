export { SyncStatusScreen as default } from '@/features/syncStatus/SyncStatusScreen';
