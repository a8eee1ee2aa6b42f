import type { Row } from '../features';
import { doubtOf } from '../likeness';
import { draw } from '../maths/hash';
import { ascending, median, rounded } from '../maths/statistics';
import { answer, emptyForest, type Forest, type Question } from '../trees';
import { blame, differences, evenContrasts, scaleOf } from './contrasts';

const BINS = 128;
const DEPTH = 6;
const LEAST_IN_LEAF = 10;
/** Each leaf is pulled toward zero as if it held this many more sales. */
const LEAF_PRIOR = 20;
const RATE = 0.1;
/** Half the trees' answer is the mean of a model with them and one without, which beats both. */
const TRUST = 0.5;
/** The rest of the neighbours' level is left in, for the trees to learn the broad lie of prices. */
const LOCATION_REMOVED = 0.8;
const [LEAST_SALES, MOST_TREES] = [200, 150];
const SHARE_OF_QUESTIONS = 0.5;
const SHARE_OF_SALES = 0.6;

/** The answers to one question, as the number of thresholds below each. */
interface Binned {
  thresholds: number[];
  bins: Uint8Array;
}

function binned(question: Question, rows: readonly Row[]): Binned {
  const answers = rows.map((row) => answer(question, row));
  const sorted = ascending(answers);
  const cuts = new Set<number>();
  for (let bin = 1; bin < BINS; bin += 1)
    cuts.add(sorted[Math.floor((bin * sorted.length) / BINS)]!);
  const thresholds = [...cuts];
  const bins = new Uint8Array(rows.length);
  answers.forEach((value, i) => {
    let [low, high] = [0, thresholds.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (value > thresholds[middle]!) low = middle + 1;
      else high = middle;
    }
    bins[i] = low;
  });
  return { thresholds, bins };
}

const sums = new Float64Array(BINS);
const counts = new Uint32Array(BINS);

function bestCut(
  { thresholds, bins }: Binned,
  members: Uint32Array,
  pulls: Float64Array,
  total: number,
): { bin: number; gain: number } {
  sums.fill(0);
  counts.fill(0);
  for (let m = 0; m < members.length; m += 1) {
    const i = members[m]!;
    sums[bins[i]!]! += pulls[i]!;
    counts[bins[i]!]! += 1;
  }
  const best = { bin: 0, gain: 0 };
  const unsplit = total ** 2 / (members.length + LEAF_PRIOR);

  for (let bin = 0, sum = 0, count = 0; bin < thresholds.length; bin += 1) {
    sum += sums[bin]!;
    count += counts[bin]!;
    if (count < LEAST_IN_LEAF) continue;
    if (members.length - count < LEAST_IN_LEAF) break;
    const gain =
      sum ** 2 / (count + LEAF_PRIOR) +
      (total - sum) ** 2 / (members.length - count + LEAF_PRIOR) -
      unsplit;
    if (gain > best.gain) [best.bin, best.gain] = [bin, gain];
  }
  return best;
}

/** Moves those at or below the bin to the front, and returns both parts. */
function divide(members: Uint32Array, bins: Uint8Array, bin: number): [Uint32Array, Uint32Array] {
  let below = 0;
  for (let m = 0; m < members.length; m += 1) {
    const i = members[m]!;
    if (bins[i]! > bin) continue;
    members[m] = members[below]!;
    members[below++] = i;
  }
  return [members.subarray(0, below), members.subarray(below)];
}

export interface Training {
  rows: readonly Row[];
  /** A number for each row that does not depend on the other rows. */
  fingerprints: readonly number[];
  /** Log prices less the curves. */
  residuals: Float64Array;
  neighbours: readonly number[][];
}

/** Gradient boosting on the contrasts: it learns what the curves miss, such as a lift by floor. */
export function growForest(
  questions: Question[],
  { rows, fingerprints, residuals, neighbours }: Training,
): Forest {
  const contrasts = evenContrasts(neighbours, LOCATION_REMOVED);
  const columns = questions.map((question) => binned(question, rows));
  const level = median(residuals);
  const left = residuals.map((residual) => residual - level);
  const scale = scaleOf(differences(contrasts, left));
  const everyone = new Uint32Array(rows.length).map((_, i) => i);
  const rounds =
    rows.length < LEAST_SALES ? 0 : Math.min(MOST_TREES, Math.round(1.5 * Math.sqrt(rows.length)));

  const forest = emptyForest(questions);
  for (let round = 0; round < rounds; round += 1) {
    const errors = differences(contrasts, left).map((error) => error / doubtOf(error / scale));
    const pulls = blame(contrasts, errors);
    const grow = (members: Uint32Array, all: Uint32Array, node: number): void => {
      let total = 0;
      for (let m = 0; m < members.length; m += 1) total += pulls[members[m]!]!;
      const value = rounded((RATE * total) / (members.length + LEAF_PRIOR), 5) || 0;
      let best = { question: -1, bin: 0, gain: 0 };
      if (node < 2 ** DEPTH && members.length >= 2 * LEAST_IN_LEAF) {
        columns.forEach((column, question) => {
          if (draw(round * 4096 + node, question) >= SHARE_OF_QUESTIONS) return;
          const cut = bestCut(column, members, pulls, total);
          if (cut.gain > best.gain) best = { question, ...cut };
        });
      }
      const column = columns[best.question];
      const at = forest.values.push(value * TRUST) - 1;
      forest.asks.push(best.question);
      forest.thresholds.push(column?.thresholds[best.bin] ?? 0);
      forest.above.push(0);
      if (!column) {
        for (let m = 0; m < all.length; m += 1) left[all[m]!]! -= value;
        return;
      }
      const [membersBelow, membersAbove] = divide(members, column.bins, best.bin);
      const [allBelow, allAbove] = divide(all, column.bins, best.bin);
      grow(membersBelow, allBelow, 2 * node);
      forest.above[at] = forest.values.length;
      grow(membersAbove, allAbove, 2 * node + 1);
    };
    forest.roots.push(forest.values.length);
    grow(
      everyone.filter((i) => draw(fingerprints[i]!, round) < SHARE_OF_SALES),
      everyone.slice(),
      1,
    );
  }
  return forest;
}
