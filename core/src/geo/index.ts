export * from './country';
export * from './points';
