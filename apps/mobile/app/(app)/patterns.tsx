export { PatternsScreen as default } from '@/features/patterns/PatternsScreen';
