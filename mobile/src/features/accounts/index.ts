export { AccountSettings } from './components/AccountSettings';
export { AccountSync } from './components/AccountSync';
export { SignInScreen } from './components/SignInScreen';
