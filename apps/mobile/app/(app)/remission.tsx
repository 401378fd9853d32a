export { RemissionScreen as default } from '@/features/remission/RemissionScreen';
