export { BackOfficeScreen } from './components/BackOfficeScreen';
export { ImportScreen } from './components/ImportScreen';
export { ImportsScreen } from './components/ImportsScreen';
export { NewImportScreen } from './components/NewImportScreen';
