import { countReadingsSince } from './readingRanges';
import type { Reading } from './records';

/** Returns the lowest and highest value, and their indexes, from `startIndex` until `endIndex`. */
export function findExtremes(
  readings: readonly Reading[],
  startIndex = 0,
  endIndex = readings.length,
): { lowest: number; highest: number; lowestIndex: number; highestIndex: number } {
  let lowest = Infinity;
  let highest = -Infinity;
  let lowestIndex = startIndex;
  let highestIndex = startIndex;
  // This visits every reading of a graph. Without a JIT, an iterator or a callback is much slower.
  for (let index = startIndex; index < endIndex; index++) {
    const { value } = readings[index]!;
    if (value < lowest) {
      lowest = value;
      lowestIndex = index;
    }
    if (value > highest) {
      highest = value;
      highestIndex = index;
    }
  }
  return { lowest, highest, lowestIndex, highestIndex };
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
  const keptIndexes = new Set([0]);
  let startIndex = 0;
  while (startIndex < readings.length) {
    const newestMs = Date.parse(readings[startIndex]!.measuredAt);
    const bucketStartMs = newestMs - ((newestMs - startMs) % bucketMs);
    const endIndex = Math.max(startIndex + 1, countReadingsSince(readings, bucketStartMs));
    const { lowestIndex, highestIndex } = findExtremes(readings, startIndex, endIndex);
    keptIndexes.add(Math.min(lowestIndex, highestIndex)).add(Math.max(lowestIndex, highestIndex));
    startIndex = endIndex;
  }
  keptIndexes.add(readings.length - 1);
  return [...keptIndexes].map((index) => readings[index]!);
}
