import { setStringAsync } from 'expo-clipboard';

import type { ShareLink } from './types';

export const shareLink: ShareLink = async (link) => {
  if (typeof navigator.share === 'function') {
    try {
      await navigator.share(link);
      return 'offered';
    } catch (error) {
      const wasDismissed = error instanceof DOMException && error.name === 'AbortError';
      if (wasDismissed) return 'offered';
    }
  }
  if (!(await setStringAsync(link.url))) throw new Error('The browser refused the clipboard.');
  return 'copied';
};
