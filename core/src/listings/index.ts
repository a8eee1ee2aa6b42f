export * from './listing';
export * from './routes';
