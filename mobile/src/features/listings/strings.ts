import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('listings', {
  sample: { bs: 'Primjer', en: 'Sample' },
});
