export { AreaField } from './components/AreaField';
export { FactField } from './components/FactField';
export { FactGroups } from './components/FactGroups';
