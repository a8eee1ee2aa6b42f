/** Stirs a whole number into a 32-bit hash. Hashes stand in for chance, so that fits repeat. */
export function stir(hash: number, value: number): number {
  let mixed = Math.imul(hash ^ value, 0x85ebca6b);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35);
  return (mixed ^ (mixed >>> 16)) >>> 0;
}

export function hashText(text: string): number {
  let hash = 1;
  for (let i = 0; i < text.length; i += 1) hash = stir(hash, text.charCodeAt(i));
  return hash;
}

/** From 0 up to 1, always the same for the same two numbers. */
export const draw = (a: number, b: number): number => stir(stir(0x9e3779b9, a), b) / 2 ** 32;
