import { getSeverityLevel } from '@/domain/flares';
import type { ColorName } from '@/ui/tokens';

export function getSeverityColor(severity: number): ColorName {
  const level = getSeverityLevel(severity);
  return level === 'none' ? 'secondary' : level;
}
