export * from './clauses';
export * from './filters';
export * from './routes';
