import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('valuation', {
  title: { bs: 'Procjena vrijednosti', en: 'Valuation' },
  type: { bs: 'Vrsta nekretnine', en: 'Property type' },
  area: { bs: 'Kvadratura', en: 'Area' },
  submit: { bs: 'Procijeni', en: 'Get the estimate' },
  estimate: { bs: 'Procjena', en: 'Estimate' },
  range: { bs: 'Raspon', en: 'Range' },
  high: { bs: 'Visoka pouzdanost', en: 'High confidence' },
  medium: { bs: 'Srednja pouzdanost', en: 'Medium confidence' },
  low: { bs: 'Niska pouzdanost', en: 'Low confidence' },
  sample: { bs: 'Primjer podataka', en: 'Sample data' },
  comparables: { bs: 'Uporedive prodaje', en: 'Comparable sales' },
  notEnough: { bs: 'Nema dovoljno podataka za procjenu.', en: 'Not enough data for an estimate.' },
});
