import { isInCountry, point, type Point } from '../geo';

const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)`;
const SEXAGESIMAL = String.raw`(\d{1,3})\s*°\s*(\d{1,2})\s*['′’]\s*(\d{1,2}(?:[.,]\d+)?)\s*(?:["″”]|'')`;

// A map link can hold both its marker and the middle of its view, and the marker is what was meant.
const DECIMAL_PAIRS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&](?:q|query|ll)=${DECIMAL}(?:,|%2C)\\+?${DECIMAL}`, 'i'),
  new RegExp(`(?<![\\d.,])${DECIMAL}\\s*°?\\s*N?[\\s,;/]+E?\\s*${DECIMAL}`, 'i'),
];

const toNumber = (digits = ''): number => Number(digits.replace(',', '.'));

function anglesIn(typed: string): number[] {
  const pair = DECIMAL_PAIRS.map((pattern) => pattern.exec(typed)).find(Boolean);
  if (pair) return pair.slice(1).map(toNumber);
  return [...typed.matchAll(new RegExp(SEXAGESIMAL, 'g'))].map(
    ([, degrees, minutes, seconds]) =>
      toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600,
  );
}

/** Reads "43.8563, 18.4131", degrees with minutes and seconds, or a map link. Anything else gives null. */
export function parseCoordinates(typed: string): Point | null {
  const [first, second] = anglesIn(typed);
  if (first === undefined || second === undefined) return null;
  const swapped = { lat: second, lng: first };
  return isInCountry(swapped)
    ? swapped
    : (point.safeParse({ lat: first, lng: second }).data ?? null);
}
