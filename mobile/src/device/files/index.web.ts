import { requestFor } from './request';
import type { SaveFromServer } from './types';

export { pickDocument } from './picking';

const TIME_TO_START_SAVING_MS = 60_000;

export const saveFromServer: SaveFromServer = async (apiPath, fileName) => {
  const { url, headers } = requestFor(apiPath);
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  const href = URL.createObjectURL(await response.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), TIME_TO_START_SAVING_MS);
};
