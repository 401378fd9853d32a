import type { TophiStatus } from '@/domain/records';

export const TOPHI_EXPLANATION =
  'Tophi are firm lumps of uric acid crystals, often on toes, fingers, elbows or ears. Many people have none.';

export const tophiStatusDescriptions: Record<TophiStatus['status'], string> = {
  none: 'I haven’t had any lumps',
  present: 'I have one or more lumps',
  reducing: 'They are getting smaller',
  resolved: 'The lumps I had are gone',
};
