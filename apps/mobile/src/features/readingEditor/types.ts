import type { UseFormReturn } from 'react-hook-form';
import type { ReadingFormOutput, ReadingFormValues } from '@/domain/readingForm';

export interface ReadingFieldProps {
  form: UseFormReturn<ReadingFormValues, unknown, ReadingFormOutput>;
}
