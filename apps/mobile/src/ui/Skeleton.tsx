import { View } from 'react-native';

/** Gray blocks of the given heights, in the shape of content that is loading. */
export function Skeleton({ label, heights }: { label: string; heights: number[] }) {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-gap">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-border opacity-60" style={{ height }} />
      ))}
    </View>
  );
}
