import { defineStrings } from '@/i18n';

export const useStrings = defineStrings('market', {
  market: { bs: 'Tržište', en: 'Market' },
  source: {
    bs: 'Prosječne cijene iz registra prodaja',
    en: 'Average prices from the sales register',
  },
  cityPrices: { bs: 'Cijene stanova po gradovima', en: 'Flat prices by city' },
  type: { bs: 'Vrsta nekretnine', en: 'Property type' },
  sampleBadge: { bs: 'Primjer podataka', en: 'Sample data' },
  sample: {
    bs: 'Primjer podataka: ove cijene počivaju na izmišljenim prodajama.',
    en: 'Sample data: these prices rest on made-up sales.',
  },
  tooFew: { bs: 'Premalo prodaja za prosjek', en: 'Too few sales for an average' },
  tooFewHint: {
    bs: 'Grad se prikazuje kad u 12 mjeseci ima najmanje {{least}} prodaja ove vrste.',
    en: 'A city is shown once it has {{least}} sales of this type in 12 months.',
  },
  sales: {
    bs: { one: '{{shown}} prodaja', few: '{{shown}} prodaje', other: '{{shown}} prodaja' },
    en: { one: '{{shown}} sale', other: '{{shown}} sales' },
  },
  window: {
    bs: {
      one: '{{count}} mjesec do {{month}}',
      few: '{{count}} mjeseca do {{month}}',
      other: '{{count}} mjeseci do {{month}}',
    },
    en: { one: '{{count}} month to {{month}}', other: '{{count}} months to {{month}}' },
  },
  monthly: { bs: '{{change}} mjesečno', en: '{{change}} on the month' },
  noChange: {
    bs: 'Premalo prodaja za mjesečnu promjenu',
    en: 'Too few sales for a monthly change',
  },
  index: {
    bs: 'Indeks cijena: {{value}} (godinu ranije = 100)',
    en: 'Price index: {{value}} (a year earlier = 100)',
  },
  noIndex: { bs: 'Premalo prodaja za indeks cijena', en: 'Too few sales for a price index' },
  indexBasis: {
    bs: '{{basis}} (godinu ranije {{earlier}})',
    en: '{{basis}} ({{earlier}} a year earlier)',
  },
  trend: { bs: 'Posljednjih 12 mjeseci', en: 'The last 12 months' },
  trendChart: { bs: 'Prosječna cijena u KM po m²', en: 'Average price in KM per m²' },
  showFigures: { bs: 'Prikaži po mjesecima', en: 'Show each month' },
  hideFigures: { bs: 'Sakrij mjesece', en: 'Hide the months' },
  compare: { bs: 'Uporedi gradove', en: 'Compare cities' },
  compareHint: { bs: 'Odaberite najviše {{most}} grada.', en: 'Choose up to {{most}} cities.' },
  findCity: { bs: 'Pronađi grad', en: 'Find a city' },
  done: { bs: 'Gotovo', en: 'Done' },
  rising: { bs: 'Naselja s najvećim rastom', en: 'Top rising neighbourhoods' },
  risingHint: {
    bs: 'Rast prema istom periodu godinu ranije, uz najmanje {{least}} prodaja u oba perioda.',
    en: 'Against the same period a year earlier, with at least {{least}} sales in each.',
  },
  noRising: {
    bs: 'Nijedno naselje s dovoljno prodaja ne bilježi rast.',
    en: 'No neighbourhood with enough sales has risen.',
  },
  allCities: { bs: 'Svi gradovi', en: 'All cities' },

  loans: { bs: 'Stambeni krediti', en: 'Home loans' },
  loanLink: { bs: 'Izračunaj ratu kredita', en: 'Work out a loan payment' },
  loanLinkHint: { bs: 'Uporedite kamatne stope banaka', en: "Compare the banks' rates" },
  amount: { bs: 'Iznos kredita', en: 'Loan amount' },
  years: { bs: 'Rok u godinama', en: 'Term in years' },
  perMonth: { bs: 'mjesečno', en: 'a month' },
  bank: { bs: 'Banka', en: 'Bank' },
  nominal_pct: { bs: 'Nominalna stopa', en: 'Nominal rate' },
  effective_pct: { bs: 'Efektivna stopa', en: 'Effective rate' },
  max_years: { bs: 'Najduži rok', en: 'Longest term' },
  yearsUnit: { bs: 'god.', en: 'years' },
  updated: { bs: 'Ažurirano {{day}}', en: 'Updated {{day}}' },
  tooLong: { bs: 'Rok je duži nego što banka nudi', en: 'Longer than this bank lends for' },
  loanNote: {
    bs: 'Rata je informativna i računa se po nominalnoj stopi. Efektivna stopa uključuje i naknade, pa banke poredite po njoj.',
    en: 'Payments are a guide, worked out at the nominal rate. The effective rate includes fees, so compare banks by it.',
  },
  noRates: { bs: 'Još nema kamatnih stopa', en: 'No rates yet' },
  noRatesHint: {
    bs: 'Ponude banaka pojavit će se ovdje čim budu unesene.',
    en: "The banks' offers appear here once they are entered.",
  },

  rates: { bs: 'Kamatne stope', en: 'Loan rates' },
  operatorsOnly: { bs: 'Samo za operatere', en: 'For operators only' },
  addBank: { bs: 'Dodaj banku', en: 'Add a bank' },
  importFile: { bs: 'Uvezi datoteku', en: 'Import a file' },
  fileHint: {
    bs: 'CSV ili XLSX s kolonama Banka, NKS, EKS, Rok (u godinama) i, po želji, Datum. Banci istog naziva mijenjaju se stope.',
    en: 'CSV or XLSX with the columns Bank, Nominal rate, Effective rate, Term (in years) and, if you like, Date. A bank of the same name gets the new rates.',
  },
  imported: { bs: 'Uvezeno banaka: {{banks}}', en: 'Banks imported: {{banks}}' },
  save: { bs: 'Sačuvaj', en: 'Save' },
  remove: { bs: 'Ukloni banku', en: 'Remove the bank' },
  confirmRemove: { bs: 'Da, ukloni', en: 'Yes, remove it' },
});
