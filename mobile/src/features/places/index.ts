export { PinPicker } from './components/PinPicker';
export { PlaceSearch } from './components/PlaceSearch';
export { PropertyMap } from './components/PropertyMap';
export { usePlaceOf } from './usePlaceOf';
