export { TophiEditorScreen as default } from '@/features/remission/TophiEditorScreen';
