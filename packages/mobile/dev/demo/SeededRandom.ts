const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The same `seed`, a positive integer, always yields the same sequence. */
export class SeededRandom {
    private state: number;

    constructor(seed: number) {
        this.state = seed;
    }

    /** Returns a uniform value between 0 and 1, both excluded. */
    nextFraction(): number {
        this.state = (this.state * MULTIPLIER) % MODULUS;
        return this.state / MODULUS;
    }

    nextBoolean(probability: number): boolean {
        return this.nextFraction() < probability;
    }

    /** Samples a normal distribution with the Box-Muller transform. */
    nextNormal(mean: number, standardDeviation: number): number {
        const radius = Math.sqrt(-2 * Math.log(this.nextFraction()));
        return mean + standardDeviation * radius * Math.cos(2 * Math.PI * this.nextFraction());
    }

    pickItem<T>(items: readonly [T, ...T[]]): T {
        return items[Math.floor(this.nextFraction() * items.length)] ?? items[0];
    }

    /** The `probability` values of `items` must sum to 1. */
    pickWeightedItem<T extends { probability: number }>(items: readonly [T, ...T[]]): T {
        let remainder = this.nextFraction();
        for (const item of items) {
            remainder -= item.probability;
            if (remainder < 0) {
                return item;
            }
        }
        return items[0];
    }
}
