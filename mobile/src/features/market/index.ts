export { CityPriceCards } from './components/CityPriceCards';
export { LoanLink } from './components/LoanLink';
export { LoansScreen } from './components/LoansScreen';
export { MarketScreen } from './components/MarketScreen';
export { RatesScreen } from './components/RatesScreen';
