import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('home', {
  headline: { bs: 'Pronađite svoj dom', en: 'Find your home' },
  headlineAccent: { bs: 'i znajte koliko vrijedi', en: 'and know what it is worth' },
  pitch: {
    bs: 'Oglasi iz cijele BiH, uz cijene iz stvarnih prodaja.',
    en: 'Listings across Bosnia and Herzegovina, with prices from real sales.',
  },
  search: { bs: 'Grad, naselje ili pojam', en: 'City, neighbourhood or keyword' },
  buy: { bs: 'Kupi', en: 'Buy' },
  rent: { bs: 'Unajmi', en: 'Rent' },
  post: { bs: 'Objavi', en: 'Post' },
  free: { bs: 'besplatno', en: 'it’s free' },
  demo: { bs: 'Demo', en: 'Demo' },
  valuation: { bs: 'Koliko vrijedi vaša nekretnina?', en: 'What is your property worth?' },
  valuationHint: {
    bs: 'Procjena iz prodaja upisanih u registar',
    en: 'An estimate from sales in the register',
  },
  newest: { bs: 'Novi oglasi', en: 'New listings' },
  seeAll: { bs: 'Svi oglasi', en: 'See all' },
  noListings: { bs: 'Još nema oglasa', en: 'No listings yet' },
  noListingsHint: { bs: 'Vaš može biti prvi.', en: 'Yours can be the first.' },
  saved: { bs: 'Sačuvano', en: 'Saved' },
  savedForMembers: { bs: 'Sačuvajte oglase koji vam se sviđaju', en: 'Keep the listings you like' },
  myListings: { bs: 'Moji oglasi', en: 'My listings' },
  myValuations: { bs: 'Moje procjene', en: 'My valuations' },
  backOffice: { bs: 'Administracija', en: 'Back office' },
  profile: { bs: 'Profil', en: 'Profile' },
  member: { bs: 'Vaš račun', en: 'Your account' },
  notFound: { bs: 'Ova stranica ne postoji', en: 'There is no such page' },
  goHome: { bs: 'Na početnu', en: 'Go to Home' },
});
