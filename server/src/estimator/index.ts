export { backtest } from './backtest';
export { fitModel, MODEL_FORMAT, type Model } from './model';
export { findOutliers, type OutlierReason } from './outliers';
export type { Offer, Sale, Subject } from './sale';
export { createValuer, prepareValuer, type Valuer, type ValuerData } from './valuer';
