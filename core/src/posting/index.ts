export * from './coordinates';
export * from './hints';
export * from './suggested-text';
export * from './typed-day';
