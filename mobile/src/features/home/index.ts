export { HomeScreen } from './components/HomeScreen';
export { NotFoundScreen } from './components/NotFoundScreen';
export { ProfileScreen } from './components/ProfileScreen';
export { SavedScreen } from './components/SavedScreen';
export { SearchTab } from './components/SearchTab';
