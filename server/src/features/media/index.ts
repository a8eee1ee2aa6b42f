import type { Feature } from '#platform';

import { routes } from './routes';
import { migrations } from './tables';

export { ownFiles, publicUrl, recordUses, signedUrl } from './access';
export { recordPhoto, writePhoto } from './photos';

export const media: Feature = { name: 'media', migrations, routes };
