import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('search', {
  search: { bs: 'Pretraži oglase', en: 'Search listings' },
  found: {
    bs: { one: '{{count}} oglas', few: '{{count}} oglasa', other: '{{count}} oglasa' },
    en: { one: '{{count}} listing', other: '{{count}} listings' },
  },
  none: { bs: 'Nema takvih oglasa', en: 'No listings match' },
  noneHint: {
    bs: 'Pokušajte s manje filtera ili drugim mjestom.',
    en: 'Try fewer filters or another place.',
  },
});
