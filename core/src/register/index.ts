export * from './fields';
export * from './report';
export * from './routes';
