export { ReadingEditorScreen as default } from '@/features/readingEditor/ReadingEditorScreen';
