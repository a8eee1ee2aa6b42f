import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('ui', {
  back: { bs: 'Nazad', en: 'Back' },
  close: { bs: 'Zatvori', en: 'Close' },
  loading: { bs: 'Učitavanje', en: 'Loading' },
  retry: { bs: 'Pokušaj ponovo', en: 'Try again' },
  loadFailed: { bs: 'Učitavanje nije uspjelo', en: 'This did not load' },
  offline: {
    bs: 'Niste na mreži. Prikazujemo sačuvane podatke.',
    en: 'You are offline. Showing saved results.',
  },
  offlineTitle: { bs: 'Niste na mreži', en: 'You are offline' },
  offlineHint: {
    bs: 'Ovo će se učitati čim se veza vrati.',
    en: 'This will load once you are back online.',
  },
  signIn: { bs: 'Prijavi se', en: 'Sign in' },
  signInFirst: { bs: 'Prijavite se da nastavite', en: 'Sign in to continue' },
  signInHint: {
    bs: 'Dovoljna je e-mail adresa, bez lozinke.',
    en: 'All it takes is an e-mail address, with no password.',
  },
  index: { bs: 'Početna', en: 'Home' },
  search: { bs: 'Pretraga', en: 'Search' },
  saved: { bs: 'Sačuvano', en: 'Saved' },
  profile: { bs: 'Profil', en: 'Profile' },
  post: { bs: 'Objavi oglas', en: 'Post a listing' },
});
