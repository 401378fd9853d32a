export { MedicineEditorScreen as default } from '@/features/medicines/MedicineEditorScreen';
