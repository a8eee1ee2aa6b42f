import { parentPort } from 'node:worker_threads';

import type { Day } from '@kvadrat/core/local';

import { fitModel, prepareValuer, type Model, type Offer, type ValuerData } from '../../estimator';
import type { LocatedSale } from '../register';
import { surveyOf, type Survey } from './survey';

interface Order {
  today: Day;
  /** From a sale's place to its municipality. */
  municipalities: Map<string, string>;
  /** Without one, a new model is fitted. */
  storedModel?: string;
}

/** The data comes in batches, so that copying it never holds up the server; the order comes last. */
export type ToWorker = { sales: LocatedSale[] } | { offers: Offer[] } | Order;

export interface FromWorker {
  modelText: string;
  data: ValuerData;
  survey: Survey;
}

const sales: LocatedSale[] = [];
const listings: Offer[] = [];

function carryOut({ today, municipalities, storedModel }: Order): FromWorker {
  // A new model goes through its stored form too, so every process gives the same answers.
  const modelText = storedModel ?? JSON.stringify(fitModel(sales, { today, listings }));
  return {
    modelText,
    data: prepareValuer(JSON.parse(modelText) as Model, sales),
    survey: surveyOf(sales, municipalities, today),
  };
}

parentPort?.on('message', (message: ToWorker) => {
  if ('sales' in message) for (const sale of message.sales) sales.push(sale);
  else if ('offers' in message) listings.push(...message.offers);
  else parentPort?.postMessage(carryOut(message));
});
