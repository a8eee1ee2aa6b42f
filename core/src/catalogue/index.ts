export * from './attribute';
export * from './attributes';
export * from './facts';
export * from './kinds';
export * from './routes';
export * from './wording';
