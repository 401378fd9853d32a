export { DisclaimerScreen as default } from '@/features/legal/DisclaimerScreen';
