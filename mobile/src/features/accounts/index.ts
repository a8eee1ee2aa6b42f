export { AccountSettings } from './components/AccountSettings';
export { useAccountSync } from './useAccountSync';
export { SignInScreen } from './components/SignInScreen';
