import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('facts', {
  area: { bs: 'Kvadratura', en: 'Area' },
  landArea: { bs: 'Površina', en: 'Area' },
  unit: { bs: 'Mjerna jedinica', en: 'Unit' },
  dunums: { bs: 'dunum', en: 'dunum' },
  inDunums: { bs: 'Dunumi', en: 'Dunums' },
  more: { bs: 'Više', en: 'More' },
  dayFormat: { bs: 'dd.mm.gggg.', en: 'dd.mm.yyyy' },
  filled: { bs: 'Uneseno: {{number}}', en: '{{number}} filled in' },
});
