export { TophiHistoryScreen as default } from '@/features/remission/TophiHistoryScreen';
