export { CarePlanScreen as default } from '@/features/carePlan/CarePlanScreen';
