export * from './loans';
export * from './prices';
