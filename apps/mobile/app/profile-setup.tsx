export { ProfileSetupScreen as default } from '@/features/profile/ProfileSetupScreen';
