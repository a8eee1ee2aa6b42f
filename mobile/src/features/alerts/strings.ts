import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('alerts', {
  saveSearch: { bs: 'Sačuvaj pretragu', en: 'Save search' },
  name: { bs: 'Naziv pretrage', en: 'Name of the search' },
  notify: { bs: 'Javi mi za nove oglase', en: 'Notify me of new listings' },
  save: { bs: 'Sačuvaj', en: 'Save' },
  saved: { bs: 'Pretraga je sačuvana.', en: 'The search is saved.' },
  none: { bs: 'Još nema sačuvanih pretraga', en: 'No saved searches yet' },
  noneHint: {
    bs: 'Sačuvajte pretragu i javit ćemo vam čim se pojavi odgovarajući oglas.',
    en: 'Save a search, and we will tell you as soon as a matching listing appears.',
  },
  search: { bs: 'Pretraži oglase', en: 'Search listings' },
  remove: { bs: 'Obriši pretragu', en: 'Delete search' },
  removeNamed: { bs: 'Obrisati „{{name}}“?', en: 'Delete “{{name}}”?' },
  confirmRemove: { bs: 'Obriši', en: 'Delete' },
});
