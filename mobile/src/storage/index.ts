import { createMMKV } from 'react-native-mmkv';

/** Choices that belong to the device and outlive a sign-out, such as the language. */
export const deviceStorage = createMMKV({ id: 'device' });

/** Whatever belongs to the account or came from the server. Signing out empties it. */
export const accountStorage = createMMKV({ id: 'account' });
