/* eslint-disable @typescript-eslint/no-non-null-assertion -- loops keep their indices in bounds */
import { EAST, NORTH, SIZE, TIME, type Feature, type Row } from './features';

/** What a tree may ask about: `row[feature] + times · row[other]`. The answer counts for `feature`. */
export interface Question {
  feature: number;
  other: number;
  times: number;
}

/** A node is `[value]`, or `[value, question, threshold, at or below, above]`. */
export type Tree = [number] | [number, number, number, Tree, Tree];

export interface Forest {
  questions: Question[];
  trees: Tree[];
}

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

export const answer = ({ feature, other, times }: Question, row: Row): number => row[feature]! + times * row[other]!;

/** Adds each step on the row's way down each tree to the feature that decided the step. */
export function addForestEffects({ questions, trees }: Forest, row: Row, effects: number[]): void {
  const answers = questions.map((question) => answer(question, row));
  for (let node of trees) {
    while (node.length === 5) {
      const next: Tree = answers[node[1]]! <= node[2] ? node[3] : node[4];
      effects[questions[node[1]]!.feature]! += next[0] - node[0];
      node = next;
    }
  }
}
