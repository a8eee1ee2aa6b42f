export * from './issues';
export * from './route';
export * from './schemas';
export * from './service';
export * from './socket';
