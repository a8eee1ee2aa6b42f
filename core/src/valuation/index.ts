export * from './asking-price';
export * from './estimate';
export * from './routes';
export * from './valuation';
export * from './wording';
