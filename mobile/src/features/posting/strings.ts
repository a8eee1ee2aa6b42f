import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('posting', {
  newListing: { bs: 'Novi oglas', en: 'New listing' },
  editListing: { bs: 'Uredi oglas', en: 'Edit listing' },
  signIn: { bs: 'Prijavite se da objavite oglas', en: 'Sign in to post a listing' },
  stepOf: {
    bs: 'Korak {{step}} od {{steps}} · {{name}}',
    en: 'Step {{step}} of {{steps}} · {{name}}',
  },
  type: { bs: 'Vrsta', en: 'Type' },
  location: { bs: 'Lokacija', en: 'Location' },
  facts: { bs: 'Podaci', en: 'Facts' },
  photos: { bs: 'Fotografije', en: 'Photos' },
  description: { bs: 'Opis', en: 'Description' },
  price: { bs: 'Cijena', en: 'Price' },
  preview: { bs: 'Pregled', en: 'Preview' },
  back: { bs: 'Nazad', en: 'Back' },
  next: { bs: 'Dalje', en: 'Next' },
  toPreview: { bs: 'Nazad na pregled', en: 'Back to the preview' },
  leave: { bs: 'Zatvori i nastavi kasnije', en: 'Close and continue later' },
  draftKept: { bs: 'Nacrt je sačuvan.', en: 'Your draft is saved.' },

  askType: { bs: 'Šta oglašavate?', en: 'What are you offering?' },
  propertyType: { bs: 'Vrsta nekretnine', en: 'Property type' },
  deal: { bs: 'Vrsta oglasa', en: 'Kind of offer' },
  isFree: {
    bs: 'Objava je besplatna, a sve što unesete odmah se čuva.',
    en: 'Posting is free, and all that you enter is saved as you go.',
  },
  unfinished: { bs: 'Nastavite gdje ste stali', en: 'Continue where you left off' },

  askLocation: { bs: 'Gdje se nalazi?', en: 'Where is it?' },
  showExact: { bs: 'Prikaži tačnu lokaciju', en: 'Show the exact spot' },
  seenExactly: {
    bs: 'Svi će na karti vidjeti tačno ovo mjesto.',
    en: 'Everyone will see this very spot on the map.',
  },
  seenRoughly: {
    bs: 'Drugi vide samo okolinu, u krugu od {{metres}} m.',
    en: 'Others see only the area, within {{metres}} m.',
  },

  askFacts: { bs: 'Osnovni podaci', en: 'The essentials' },
  onlyArea: { bs: 'Obavezna je samo kvadratura.', en: 'Only the area is required.' },
  moreFacts: { bs: 'Više detalja', en: 'More details' },

  askPhotos: { bs: 'Pokažite nekretninu', en: 'Show the property' },

  askText: { bs: 'Naslov i opis', en: 'Title and description' },
  textAdvice: {
    bs: 'Prijedlog smo sastavili iz vaših podataka. Slobodno ga izmijenite.',
    en: 'We wrote this from your facts. Change it as you like.',
  },
  title: { bs: 'Naslov', en: 'Title' },
  suggestAgain: { bs: 'Vrati predloženi tekst', en: 'Restore the suggested text' },
  undoSuggestion: { bs: 'Vrati moj tekst', en: 'Bring back my text' },

  askPrice: { bs: 'Koliko tražite?', en: 'What are you asking?' },
  sale: { bs: 'Ukupna cijena', en: 'Total price' },
  rent: { bs: 'Cijena po mjesecu', en: 'Price per month' },
  short_stay: { bs: 'Cijena po noći', en: 'Price per night' },
  slipTitle: { bs: 'Da li je cijena tačna?', en: 'Is the price right?' },
  slipEffect: {
    bs: 'Ako je zadržite, nećemo je računati u prosjeke i procjene.',
    en: 'If you keep it, we will leave it out of averages and estimates.',
  },
  usePrice: { bs: 'Promijeni u {{price}}', en: 'Change to {{price}}' },
  correctPrice: { bs: 'Ispravi cijenu', en: 'Correct the price' },
  keepPrice: { bs: 'Cijena je tačna', en: 'The price is right' },

  hints: { bs: 'Za bolji oglas', en: 'For a better listing' },
  asSeen: {
    bs: 'Ovako će drugi vidjeti vaš oglas.',
    en: 'This is how others will see your listing.',
  },
  publish: { bs: 'Objavi', en: 'Publish' },
  save: { bs: 'Sačuvaj izmjene', en: 'Save changes' },
  saved: { bs: 'Izmjene su sačuvane.', en: 'Your changes are saved.' },
  needsConnection: {
    bs: 'Za objavu je potrebna veza. Sve je sačuvano na ovom uređaju.',
    en: 'Publishing needs a connection. Everything is saved on this device.',
  },
  photosMissing: {
    bs: 'Oglas čeka jer neke fotografije nisu poslane. Pokušajte ponovo ili ih uklonite.',
    en: 'The listing waits, because some photos did not upload. Try again, or remove them.',
  },
  goTo: { bs: 'Otvori korak: {{name}}', en: 'Open the step: {{name}}' },
  duplicateTitle: { bs: 'Već imate sličan oglas', en: 'You have a similar listing' },
  duplicateHint: {
    bs: 'Ako je ovo ista nekretnina, bolje je urediti postojeći oglas.',
    en: 'If this is the same property, it is better to edit that listing.',
  },
  publishAnyway: { bs: 'Ipak objavi', en: 'Publish anyway' },
  openSimilar: { bs: 'Otvori postojeći oglas', en: 'Open that listing' },
  staleTitle: { bs: 'Oglas je u međuvremenu izmijenjen', en: 'The listing has changed meanwhile' },
  staleHint: {
    bs: 'Ništa nije sačuvano. Svoje izmjene možete prenijeti na najnoviju verziju i pregledati je.',
    en: 'Nothing was saved. You can carry your changes over to the latest version, and review it.',
  },
  carryOver: { bs: 'Prenesi moje izmjene', en: 'Carry my changes over' },
  dropChanges: { bs: 'Odbaci moje izmjene', en: 'Discard my changes' },

  published: { bs: 'Oglas je objavljen', en: 'Your listing is live' },
  publishedHint: {
    bs: 'Već se vidi u pretrazi. Podijelite ga da ga vidi više ljudi.',
    en: 'It is already in search. Share it to reach more people.',
  },
  share: { bs: 'Podijeli', en: 'Share' },
  view: { bs: 'Otvori oglas', en: 'View listing' },

  noDrafts: { bs: 'Nemate nacrta', en: 'No drafts' },
  noDraftsHint: {
    bs: 'Ovdje vas čeka svaki oglas koji započnete.',
    en: 'Any listing that you begin waits for you here.',
  },
  post: { bs: 'Objavi oglas', en: 'Post a listing' },
  unsavedEdit: { bs: 'Nesačuvane izmjene', en: 'Unsaved changes' },
  continueDraft: { bs: 'Nastavi: {{title}}', en: 'Continue: {{title}}' },
  deleteDraft: { bs: 'Obriši nacrt: {{title}}', en: 'Delete draft: {{title}}' },
  deleteTitle: { bs: 'Obrisati nacrt?', en: 'Delete this draft?' },
  delete: { bs: 'Obriši', en: 'Delete' },
  keep: { bs: 'Zadrži', en: 'Keep it' },
  draftGone: { bs: 'Ovog nacrta više nema', en: 'This draft is no longer here' },
  draftGoneHint: { bs: 'Već je objavljen ili obrisan.', en: 'It has been published or deleted.' },
  myListings: { bs: 'Moji oglasi', en: 'My listings' },
  notYours: {
    bs: 'Oglas može urediti samo njegov vlasnik',
    en: 'Only its owner can edit a listing',
  },
});
