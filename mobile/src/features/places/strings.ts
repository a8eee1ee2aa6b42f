import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('places', {
  search: { bs: 'Grad, općina ili naselje', en: 'City, municipality or neighbourhood' },
  example: { bs: 'npr. Grbavica', en: 'e.g. Grbavica' },
  exampleOrCoordinates: {
    bs: 'npr. Grbavica, ili koordinate',
    en: 'e.g. Grbavica, or coordinates',
  },
  useCoordinates: { bs: 'Koristi ove koordinate', en: 'Use these coordinates' },
  myPosition: { bs: 'Koristi moju lokaciju', en: 'Use my position' },
  denied: {
    bs: 'Kvadrat nema pristup vašoj lokaciji. Upišite grad ili naselje i karta će se pomjeriti tamo.',
    en: 'Kvadrat has no access to your position. Type a city or neighbourhood, and the map will move there.',
  },
  unavailable: {
    bs: 'Ne možemo odrediti gdje ste. Upišite mjesto ili ga označite na karti.',
    en: 'We cannot tell where you are. Type the place, or mark it on the map.',
  },
  correct: { bs: 'Ispravi', en: 'Change' },
  correctTitle: { bs: 'Gdje je nekretnina?', en: 'Where is the property?' },
  correctHint: {
    bs: 'Oznaka na karti ostaje gdje jeste; mijenja se samo naziv mjesta u oglasu.',
    en: 'The pin stays where it is; only the name of the place on the listing changes.',
  },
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
