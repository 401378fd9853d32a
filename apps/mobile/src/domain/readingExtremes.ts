import { countReadingsSince } from './readingRanges';
import type { Reading } from './records';

/** Returns the readings with the lowest and the highest value. `readings` holds at least one. */
export function findExtremeReadings(readings: readonly Reading[]): {
  lowest: Reading;
  highest: Reading;
} {
  let lowest = readings[0]!;
  let highest = lowest;
  for (const reading of readings) {
    if (reading.value < lowest.value) lowest = reading;
    else if (reading.value > highest.value) highest = reading;
  }
  return { lowest, highest };
}

/**
 * Keeps both ends of `readings`, and the lowest and highest reading of each `bucketMs` since
 * `startMs`, so that no peak is lost. Both lists are newest first, and hold at least one reading.
 */
export function downsampleReadings(
  readings: readonly Reading[],
  startMs: number,
  bucketMs: number,
): Reading[] {
  const keptReadings = new Set(readings.slice(0, 1));
  let startIndex = 0;
  while (startIndex < readings.length) {
    const newestMs = Date.parse(readings[startIndex]!.measuredAt);
    const endIndex = countReadingsSince(readings, newestMs - ((newestMs - startMs) % bucketMs));
    const bucket = readings.slice(startIndex, Math.max(endIndex, startIndex + 1));
    const { lowest, highest } = findExtremeReadings(bucket);
    const isLowestFirst = bucket.indexOf(lowest) < bucket.indexOf(highest);
    keptReadings.add(isLowestFirst ? lowest : highest).add(isLowestFirst ? highest : lowest);
    startIndex += bucket.length;
  }
  return [...keptReadings.add(readings[readings.length - 1]!)];
}
