export { SavedSearchList } from './components/SavedSearchList';
export { SaveSearchButton } from './components/SaveSearchButton';
