import type { Feature } from '#platform';

export const alerts: Feature = { name: 'alerts' };
