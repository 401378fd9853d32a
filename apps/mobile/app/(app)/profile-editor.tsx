export { ProfileEditorScreen as default } from '@/features/profile/ProfileEditorScreen';
