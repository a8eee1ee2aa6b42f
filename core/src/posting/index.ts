export * from './coordinates';
export * from './typed-day';
