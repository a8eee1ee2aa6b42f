export * from './booking';
export * from './nights';
export * from './price-list';
export * from './quote';
export * from './refusals';
export * from './routes';
