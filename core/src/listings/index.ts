export * from './audience-routes';
export * from './drafts';
export * from './fields';
export * from './listing';
export * from './photos';
export * from './price-slip';
export * from './routes';
export * from './rules';
