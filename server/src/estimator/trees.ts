import { EAST, NORTH, SIZE, TIME, type Feature, type Row } from './features';

/** What a tree may ask about: `row[feature] + times · row[other]`. The answer counts for `feature`. */
export interface Question {
  feature: number;
  other: number;
  times: number;
}

/** Trees as columns of nodes. A node's lower branch comes straight after it. */
export interface Forest {
  questions: Question[];
  roots: number[];
  values: number[];
  /** The question that each node asks, or −1 for a leaf. */
  asks: number[];
  thresholds: number[];
  /** The node to go to when the answer is above the threshold. */
  above: number[];
}

export const emptyForest = (questions: Question[]): Forest => ({
  questions,
  roots: [],
  values: [],
  asks: [],
  thresholds: [],
  above: [],
});

export function questionsFor(features: readonly Feature[]): Question[] {
  const at = (key: string): number => features.findIndex(({ factor }) => factor === key);
  return [
    ...features.map((_, feature) => ({ feature, other: feature, times: 0 })),
    { feature: EAST, other: NORTH, times: 1 },
    { feature: EAST, other: NORTH, times: -1 },
    { feature: at('year_built'), other: TIME, times: -1 }, // its age when sold
    { feature: at('floor'), other: at('total_floors'), times: -1 }, // the floors above it
    { feature: at('lot_m2'), other: SIZE, times: -1 }, // the plot for each m² of house
  ].filter(({ feature, other }) => feature >= 0 && other >= 0);
}

export const answer = ({ feature, other, times }: Question, row: Row): number =>
  row[feature]! + times * row[other]!;

/** Adds each step on the row's way down each tree to the feature that decided the step. */
export function addForestEffects(forest: Forest, row: Row, effects: number[]): void {
  const { questions, roots, values, asks, thresholds, above } = forest;
  const answers = new Float64Array(questions.length);
  questions.forEach((question, i) => (answers[i] = answer(question, row)));
  const steps = new Float64Array(questions.length);
  for (let tree = 0; tree < roots.length; tree += 1) {
    let node = roots[tree]!;
    for (let question = asks[node]!; question >= 0; question = asks[node]!) {
      const next = answers[question]! > thresholds[node]! ? above[node]! : node + 1;
      steps[question]! += values[next]! - values[node]!;
      node = next;
    }
  }
  questions.forEach(({ feature }, i) => (effects[feature]! += steps[i]!));
}
