export { ReadingsScreen as default } from '@/features/readings/ReadingsScreen';
