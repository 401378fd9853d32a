import { LinearGradient } from 'expo-linear-gradient';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';
import { cardShadow, radii } from './tokens';

const CARD_CLASSES = 'rounded-card border border-card-border bg-surface px-card';

export function Card({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View className={`${CARD_CLASSES} gap-gap py-card`} style={cardShadow}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

/** A card of rows, with a divider between each child and the next. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <View className={`${CARD_CLASSES} py-1`} style={cardShadow}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? 'border-t border-border' : ''}>{row}</View>
      ))}
    </View>
  );
}

/** One row of a virtualized list whose rows together look like a RowGroup. */
export function RowGroupItem({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  const topClasses = index === 0 ? 'rounded-t-card border-t pt-1' : '';
  const bottomClasses = index === rowCount - 1 ? 'rounded-b-card border-b pb-1' : '';
  return (
    <View
      className={`border-x border-card-border bg-surface px-card ${topClasses} ${bottomClasses}`}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

/** The gradient card. A screen has at most one. */
export function HeroCard({ children }: PropsWithChildren) {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette['brand-bright'], palette['brand-deep']]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: radii.hero, backgroundColor: palette.brand }}
    >
      <View className="gap-gap p-screen">{children}</View>
    </LinearGradient>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="secondary">
      {children}
    </Text>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A row at the bottom of a Card, below a divider. */
export function CardFooter({ children }: PropsWithChildren) {
  return <View className="-mb-3 border-t border-border">{children}</View>;
}
