export { PhotoComparisonScreen as default } from '@/features/attachments/PhotoComparisonScreen';
