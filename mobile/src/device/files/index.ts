import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { requestFor } from './request';
import type { SaveFromServer } from './types';

export { pickDocument } from './picking';
export type { PickedDocument } from './types';

export const saveFromServer: SaveFromServer = async (apiPath, fileName) => {
  const { url, headers } = requestFor(apiPath);
  const destination = new File(Paths.cache, fileName.replace(/[/\\]/g, '-'));
  const saved = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
  await shareAsync(saved.uri, { dialogTitle: fileName });
};
