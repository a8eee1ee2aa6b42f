import type { Feature } from '#platform';

import { routes } from './routes';

export const valuation: Feature = { name: 'valuation', routes };
