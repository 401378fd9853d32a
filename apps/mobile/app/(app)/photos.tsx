export { PhotoViewerScreen as default } from '@/features/attachments/PhotoViewerScreen';
