import fc from 'fast-check';

export class Random {
  private readonly integers: Iterator<number>;

  constructor(seed: number) {
    const [stream = [].values()] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
    this.integers = stream;
  }

  /** Returns an integer from 0 up to but excluding `bound`. */
  nextInteger(bound: number): number {
    return this.integers.next().value % bound;
  }

  nextBoolean(truePercentage = 50): boolean {
    return this.nextInteger(100) < truePercentage;
  }

  /** Returns undefined for an empty collection. */
  pickValue<T>(values: Iterable<T>): T | undefined {
    const list = [...values];
    return list[this.nextInteger(Math.max(list.length, 1))];
  }
}
