import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/ui/theme';
import { cardShadow } from '@/ui/tokens';
import { getSeverityColor } from './severityColor';

export function SeverityCard({ severity, children }: PropsWithChildren<{ severity: number }>) {
  const palette = usePalette();
  return (
    <View
      className="gap-2 rounded-card border border-l-4 border-card-border bg-surface px-card py-3"
      style={[cardShadow, { borderLeftColor: palette[getSeverityColor(severity)] }]}
    >
      {children}
    </View>
  );
}
