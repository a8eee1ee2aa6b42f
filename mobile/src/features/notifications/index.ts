export { NotificationsButton } from './components/NotificationsButton';
export { NotificationsScreen } from './components/NotificationsScreen';
export { askToNotify } from './gateway';
export { usePushes } from './usePushes';
