import { useLocalSearchParams } from 'expo-router';
import type { ReadingType } from '@/domain/units';

export function useReadingTypeParam(): ReadingType {
  return useLocalSearchParams().type === 'weight' ? 'weight' : 'uric';
}
