export * from './dates';
export * from './fold';
export * from './language';
export * from './numbers';
