export { goBack } from './goBack';
export { useDebounced } from './useDebounced';
export { useZodForm } from './useZodForm';
