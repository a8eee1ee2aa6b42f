import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('posting-photos', {
  photos: { bs: 'Fotografije', en: 'Photos' },
  add: { bs: 'Dodaj fotografije', en: 'Add photos' },
  take: { bs: 'Uslikaj', en: 'Take a photo' },
  advice: {
    bs: 'Slikajte po danu, iz ugla prostorije. Prva fotografija je naslovna.',
    en: 'Shoot by daylight, from a corner of the room. The first photo is the cover.',
  },
  dropHere: { bs: 'Pustite fotografije ovdje', en: 'Drop the photos here' },
  arrange: {
    bs: '{{number}} od {{most}}. Dodirnite fotografiju da je uredite, ili je povucite za oznaku u uglu.',
    en: '{{number}} of {{most}}. Tap a photo to edit it, or drag it by its corner.',
  },
  denied: {
    bs: 'Kvadrat nema pristup kameri. Dozvolite ga u postavkama ili odaberite postojeće fotografije.',
    en: 'Kvadrat has no access to the camera. Allow it in the settings, or choose photos that you already have.',
  },
  tooLarge: {
    bs: 'Veće od {{megabytes}} MB, pa nije dodano: {{names}}',
    en: 'Over {{megabytes}} MB, so not added: {{names}}',
  },
  repeated: { bs: 'Već je u oglasu: {{names}}', en: 'Already in the listing: {{names}}' },
  overLimit: {
    bs: 'Oglas prima najviše {{most}} fotografija. Nije dodano: {{names}}',
    en: 'A listing takes {{most}} photos at most. Not added: {{names}}',
  },
  notKept: {
    bs: 'Nije sačuvano; provjerite ima li mjesta na uređaju: {{names}}',
    en: 'Could not be saved; check that the device has room: {{names}}',
  },

  photo: { bs: 'Fotografija {{number}}', en: 'Photo {{number}}' },
  photoOf: { bs: 'Fotografija {{number}} od {{total}}', en: 'Photo {{number}} of {{total}}' },
  cover: { bs: 'Naslovna', en: 'Cover' },
  looksRepeated: { bs: 'Ista slika?', en: 'A repeat?' },
  waiting: { bs: 'čeka na slanje', en: 'waiting' },
  preparing: { bs: 'priprema se', en: 'being prepared' },
  sending: { bs: 'šalje se', en: 'uploading' },
  uploaded: { bs: 'poslana', en: 'uploaded' },
  failed: { bs: 'slanje nije uspjelo', en: 'upload failed' },
  refused: { bs: 'ne može se koristiti', en: 'cannot be used' },

  earlier: { bs: 'Pomjeri ranije', en: 'Move earlier' },
  later: { bs: 'Pomjeri kasnije', en: 'Move later' },
  rotate: { bs: 'Okreni', en: 'Rotate' },
  remove: { bs: 'Ukloni', en: 'Remove' },
  makeCover: { bs: 'Postavi kao naslovnu', en: 'Make it the cover' },
  room: { bs: 'Šta je na slici?', en: 'What does it show?' },
  retry: { bs: 'Pokušaj ponovo', en: 'Try again' },
  done: { bs: 'Gotovo', en: 'Done' },

  progress: {
    bs: 'Poslane fotografije: {{uploaded}} od {{total}}',
    en: 'Photos uploaded: {{uploaded}} of {{total}}',
  },
  paused: {
    bs: 'Poslano {{uploaded}} od {{total}}. Ostale čekaju vezu.',
    en: '{{uploaded}} of {{total}} uploaded. The rest wait for a connection.',
  },
  someFailed: {
    bs: {
      one: '{{count}} fotografija nije poslana.',
      few: '{{count}} fotografije nisu poslane.',
      other: '{{count}} fotografija nije poslano.',
    },
    en: { one: '{{count}} photo did not upload.', other: '{{count}} photos did not upload.' },
  },
  someRefused: {
    bs: {
      one: '{{count}} datoteka nije ispravna fotografija. Uklonite je.',
      few: '{{count}} datoteke nisu ispravne fotografije. Uklonite ih.',
      other: '{{count}} datoteka nisu ispravne fotografije. Uklonite ih.',
    },
    en: {
      one: '{{count}} file is not a usable photo. Remove it.',
      other: '{{count}} files are not usable photos. Remove them.',
    },
  },
});
