import type { Feature } from '#platform';

import { routes } from './routes';
import { removeSweptFiles, sweepUnusedMedia } from './sweep';
import { migrations } from './tables';

export { publicUrl, signedUrl } from './access';
export { storePhoto, type StoredPhoto } from './photos';
export { readFile, storeFile, type FileKind } from './storing';
export { ownFiles, recordUses } from './uses';

export const media: Feature = {
  name: 'media',
  migrations,
  routes,
  jobs: [sweepUnusedMedia, removeSweptFiles],
};
