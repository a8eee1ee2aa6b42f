import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('posting', {
  title: { bs: 'Novi oglas', en: 'New listing' },
  step: { bs: 'Korak {{step}} od {{steps}}', en: 'Step {{step}} of {{steps}}' },
  type: { bs: 'Vrsta nekretnine', en: 'Property type' },
  area: { bs: 'Kvadratura', en: 'Area' },
  addPhotos: { bs: 'Dodaj fotografije', en: 'Add photos' },
  price: { bs: 'Cijena', en: 'Price' },
  next: { bs: 'Dalje', en: 'Next' },
  publish: { bs: 'Objavi', en: 'Publish' },
});
