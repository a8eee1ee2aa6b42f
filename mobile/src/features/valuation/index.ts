export { ListingEstimate } from './components/ListingEstimate';
export { ValuationScreen } from './components/ValuationScreen';
