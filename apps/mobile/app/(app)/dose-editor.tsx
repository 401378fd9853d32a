export { DoseEditorScreen as default } from '@/features/medicines/DoseEditorScreen';
