export interface Random {
  /** From 0 up to 1. */
  fraction: () => number;
  between: (least: number, most: number) => number;
  /** Both ends included. */
  whole: (least: number, most: number) => number;
  chance: (probability: number) => boolean;
  /** Mean 0, standard deviation 1. */
  normal: () => number;
  pick: <T>(options: readonly T[]) => T;
}

const MODULUS = 2_147_483_647;

/** Repeatable numbers for generated data (Park and Miller's generator). Not for secrets. */
export function seededRandom(seed: number): Random {
  let state = ((seed * 2_654_435_761) % (MODULUS - 1)) + 1;
  const fraction = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (least: number, most: number): number => least + fraction() * (most - least);
  const whole = (least: number, most: number): number => Math.floor(between(least, most + 1));
  return {
    fraction,
    between,
    whole,
    chance: (probability) => fraction() < probability,
    normal: () => Math.sqrt(-2 * Math.log(fraction())) * Math.cos(2 * Math.PI * fraction()),
    pick: <T>(options: readonly T[]) => options[whole(0, options.length - 1)] as T,
  };
}
