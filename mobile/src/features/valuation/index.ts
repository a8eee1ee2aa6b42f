export { AccuracyScreen } from './components/AccuracyScreen';
export { ListingEstimate } from './components/ListingEstimate';
export { ListingValuationScreen } from './components/ListingValuationScreen';
export { MyValuationsScreen } from './components/MyValuationsScreen';
export { PriceBesideEstimate } from './components/PriceBesideEstimate';
export { RecordScreen } from './components/RecordScreen';
export { ValuationScreen } from './components/ValuationScreen';
export { useEstimate } from './useEstimate';
