export { FactField } from './components/FactField';
