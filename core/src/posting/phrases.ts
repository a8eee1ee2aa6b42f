import type { Deal } from '../catalogue';
import type { Localized } from '../local';

// The Bosnian here agrees with any subject: stan, kuća and zemljište differ in gender.
type Phrases = Readonly<Record<string, Localized>>;

export const OFFERS: Record<Deal, Localized> = {
  sale: { bs: 'Prodaje se', en: 'for sale' },
  rent: { bs: 'Izdaje se', en: 'for rent' },
  short_stay: { bs: 'Na dan se izdaje', en: 'for short stays' },
};

export const LAND_USES: Phrases = {
  building: { bs: 'građevinsko zemljište', en: 'building land' },
  agricultural: { bs: 'poljoprivredno zemljište', en: 'agricultural land' },
  forest: { bs: 'šumsko zemljište', en: 'forest land' },
};

export const CONDITIONS: Phrases = {
  1: { bs: 'Potrebno je renoviranje.', en: 'It needs renovation.' },
  2: { bs: 'Nekretnina je djelimično renovirana.', en: 'It has been partly renovated.' },
  3: { bs: 'U dobrom je stanju.', en: 'It is in good condition.' },
  4: { bs: 'Nekretnina je renovirana.', en: 'It has been renovated.' },
  5: { bs: 'U odličnom je stanju.', en: 'It is as new.' },
};

export const HEATING: Phrases = {
  district: { bs: 'Grijanje je centralno, gradsko.', en: 'It is on district heating.' },
  central_gas: { bs: 'Grijanje je centralno, na plin.', en: 'The central heating runs on gas.' },
  boiler_room: {
    bs: 'Grijanje je centralno, iz kotlovnice.',
    en: 'Heat comes from a boiler room.',
  },
  gas: { bs: 'Grijanje je na plin.', en: 'It is heated with gas.' },
  electric: { bs: 'Grijanje je na struju.', en: 'The heating is electric.' },
  wood: { bs: 'Grijanje je na drva.', en: 'It is heated with wood.' },
  pellet: { bs: 'Grijanje je na pelet.', en: 'It is heated with pellets.' },
  heat_pump: { bs: 'Grije se toplotnom pumpom.', en: 'It is heated by a heat pump.' },
};

/** In the accusative, to follow "Ima". */
export const AMENITIES: Phrases = {
  balcony: { bs: 'balkon', en: 'a balcony' },
  terrace: { bs: 'terasu', en: 'a terrace' },
  loggia: { bs: 'lođu', en: 'a loggia' },
  pantry: { bs: 'ostavu', en: 'a pantry' },
  basement: { bs: 'podrum', en: 'a cellar' },
  shop_window: { bs: 'izlog', en: 'a shop window' },
  air_conditioning: { bs: 'klimu', en: 'air conditioning' },
  fireplace: { bs: 'kamin', en: 'a fireplace' },
  security_door: { bs: 'blindirana vrata', en: 'a security door' },
  garden: { bs: 'baštu', en: 'a garden' },
  pool: { bs: 'bazen', en: 'a pool' },
  garage: { bs: 'garažu', en: 'a garage' },
  parking: { bs: 'parking', en: 'parking' },
  electricity: { bs: 'struju', en: 'electricity' },
  water: { bs: 'vodu', en: 'mains water' },
};

export const REMARKS: Phrases = {
  lift: { bs: 'Zgrada ima lift.', en: 'The building has a lift.' },
  furnished: { bs: 'Namještaj je uključen.', en: 'It comes furnished.' },
  move_in_ready: { bs: 'Useljenje je moguće odmah.', en: 'It is ready to move into.' },
  registered_title: { bs: 'Nekretnina je uknjižena.', en: 'The title is registered.' },
  sole_ownership: { bs: 'Vlasništvo je 1/1.', en: 'There is a sole owner.' },
  mortgage_eligible: {
    bs: 'Moguća je kupovina na kredit.',
    en: 'It can be bought with a mortgage.',
  },
  bills_included: { bs: 'Režije su uključene u cijenu.', en: 'Bills are included.' },
  pets: { bs: 'Kućni ljubimci su dozvoljeni.', en: 'Pets are allowed.' },
};
