import type { Feature } from '#platform';

export const stays: Feature = { name: 'stays' };
