import type { Feature } from '#platform';

import { routes } from './routes';

export const search: Feature = { name: 'search', routes };
