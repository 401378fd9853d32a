export { FlareDetailScreen as default } from '@/features/flares/FlareDetailScreen';
