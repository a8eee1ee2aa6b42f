import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('places', {
  search: { bs: 'Grad, općina ili naselje', en: 'City, municipality or neighbourhood' },
  example: { bs: 'npr. Grbavica', en: 'e.g. Grbavica' },
  noMatch: {
    bs: 'Ne znamo to mjesto. Označite ga na karti.',
    en: 'We do not know that place. Mark it on the map.',
  },
  map: { bs: 'Karta', en: 'Map' },
  pin: { bs: 'Odabrana lokacija', en: 'The chosen spot' },
  tapToPin: {
    bs: 'Dodirnite kartu da označite tačno mjesto.',
    en: 'Tap the map to mark the exact spot.',
  },
});
