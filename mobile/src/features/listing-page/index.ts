export { ListingScreen } from './components/ListingScreen';
