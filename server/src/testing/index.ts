export * from './client';
export * from './command';
export { ON_POSTGRES } from './postgres';
export * from './reference';
export * from './server';
export * from './mail';
