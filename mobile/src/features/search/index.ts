export { SearchScreen } from './components/SearchScreen';
export { useFilterSummary } from './useFilterSummary';
