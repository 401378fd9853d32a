export { FlaresScreen as default } from '@/features/flares/FlaresScreen';
