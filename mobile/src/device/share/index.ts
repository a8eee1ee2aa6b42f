import { Platform, Share } from 'react-native';

import type { ShareLink } from './types';

export const shareLink: ShareLink = async ({ title, text, url }) => {
  // Android has no field for the address, and iOS would show it twice if the message held it too.
  await Share.share(
    Platform.OS === 'ios' ? { message: text, url } : { title, message: `${text}\n${url}` },
    { subject: title },
  );
  return 'offered';
};
