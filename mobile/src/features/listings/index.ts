export { ListingCard, ListingCardSkeleton } from './components/ListingCard';
export { priceText } from './wording';
