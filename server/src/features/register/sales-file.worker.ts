import { parentPort } from 'node:worker_threads';

import { TableError } from '../../tables';
import { SalesFile } from './sales-file';

const file = new SalesFile();

parentPort?.on('message', async ({ step, args }: { step: keyof SalesFile; args: unknown[] }) => {
  try {
    parentPort?.postMessage({ result: await Reflect.apply(file[step], file, args) });
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    parentPort?.postMessage({ refusal: error.text });
  }
});
