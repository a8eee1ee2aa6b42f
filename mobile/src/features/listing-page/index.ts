export { GalleryScreen } from './components/gallery/GalleryScreen';
export { ListingScreen } from './components/ListingScreen';
export { MapScreen } from './components/MapScreen';
export { MyListingsScreen } from './components/owner/MyListingsScreen';
