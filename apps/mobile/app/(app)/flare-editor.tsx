export { FlareEditorScreen as default } from '@/features/flareEditor/FlareEditorScreen';
