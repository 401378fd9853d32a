import { createHash } from 'node:crypto';

/** A pseudorandom sequence that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Returns a number in [0, 1). */
  private drawFraction(): number {
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Returns undefined if `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.drawFraction() * items.length)];
  }
}
