import type { Attribute, AttributeGroup } from './attribute';
import { choice, date, number, yesNo, type Entry } from './entries';
import type { Deal, PropertyType } from './kinds';

const SALE = { deals: ['sale'] } as const;
const RENT = { deals: ['rent'] } as const;
const STAY = { deals: ['short_stay'] } as const;
const LET = { deals: ['rent', 'short_stay'] } as const;
const YEAR = { min: 1400, max: 2100, step: 1 };

// prettier-ignore
const ENTRIES: Record<AttributeGroup, Entry[]> = {
  essentials: [
    number('rooms', 'FHC', ['Broj soba', 'Rooms'], { min: 0.5, max: 50, step: 0.5, words: [
      [0.5, 'Garsonjera', 'Studio'], [1, 'Jednosoban', '1 room'], [1.5, 'Jednoiposoban', '1.5 rooms'],
      [2, 'Dvosoban', '2 rooms'], [2.5, 'Dvoiposoban', '2.5 rooms'], [3, 'Trosoban', '3 rooms'],
      [3.5, 'Troiposoban', '3.5 rooms'], [4, 'Četverosoban', '4 rooms'], [5, 'Petosoban', '5 rooms'],
    ] }, { headers: ['Sobe', 'Sobnost', 'Struktura'] }),
    number('floor', 'FC', ['Sprat', 'Floor'], { min: -3, max: 60, step: 1, words: [
      [-1, 'Suteren', 'Semi-basement'], [0, 'Prizemlje', 'Ground floor'],
    ] }, { headers: ['Kat', 'Etaža'] }),
    number('total_floors', 'FHC', ['Ukupno spratova', 'Floors in the building'], { min: 0, max: 60, step: 0.5 }, { headers: ['Broj spratova', 'Spratnost', 'Storeys'] }),
    number('lot_m2', 'H', ['Okućnica', 'Plot'], { min: 0, max: 1_000_000, unit: 'm²' }, { headers: ['Površina parcele', 'Površina okućnice', 'Površina zemljišta', 'Plot area'] }),
    number('year_built', 'FHC', ['Godina izgradnje', 'Year built'], YEAR, { headers: ['Godina gradnje'] }),
    number('condition', 'FHC', ['Stanje', 'Condition'], { min: 1, max: 5, step: 1, words: [
      [1, 'Za renoviranje', 'Needs renovation'], [2, 'Parcijalno renoviran', 'Partly renovated'],
      [3, 'Dobro stanje', 'Good'], [4, 'Renoviran', 'Renovated'], [5, 'Kao novo', 'As new'],
    ] }),
    choice('heating', 'FHC', ['Grijanje', 'Heating'], [
      ['district', 'Centralno (gradsko)', 'District'], ['central_gas', 'Centralno (plin)', 'Central, gas'],
      ['boiler_room', 'Centralno (kotlovnica)', 'Boiler room'], ['gas', 'Plin', 'Gas'], ['electric', 'Struja', 'Electric'],
      ['wood', 'Drva', 'Wood'], ['pellet', 'Pelet', 'Pellet'], ['heat_pump', 'Toplotna pumpa', 'Heat pump'], ['other', 'Ostalo', 'Other'],
    ], { headers: ['Vrsta grijanja', 'Grejanje'] }),
    choice('land_use', 'L', ['Vrsta zemljišta', 'Land use'], [
      ['building', 'Građevinsko', 'Building'], ['agricultural', 'Poljoprivredno', 'Agricultural'], ['forest', 'Šumsko', 'Forest'],
    ], { headers: ['Namjena zemljišta'] }),
    choice('premises_use', 'C', ['Namjena prostora', 'Use'], [
      ['office', 'Kancelarija', 'Office'], ['retail', 'Trgovina', 'Retail'], ['hospitality', 'Ugostiteljstvo', 'Hospitality'],
      ['warehouse', 'Skladište', 'Warehouse'], ['production', 'Proizvodnja', 'Production'],
    ]),
    number('max_guests', 'FHCL', ['Broj gostiju', 'Guests'], { min: 1, max: 50, step: 1 }, STAY),
    yesNo('parking', 'FHC', ['Parking', 'Parking']),
    yesNo('balcony', 'FH', ['Balkon', 'Balcony']),
    yesNo('lift', 'FC', ['Lift', 'Lift'], { headers: ['Dizalo', 'Elevator'] }),
  ],
  layout: [
    number('bedrooms', 'FH', ['Broj spavaćih soba', 'Bedrooms'], { min: 0, max: 50, step: 1 }),
    number('bathrooms', 'FHC', ['Broj kupatila', 'Bathrooms'], { min: 0, max: 20, step: 0.25 }, { headers: ['Kupatila'] }),
    number('balcony_m2', 'FH', ['Kvadratura balkona', 'Balcony area'], { min: 0, max: 500, unit: 'm²' }, { headers: ['Površina balkona'] }),
    number('basement_m2', 'FH', ['Kvadratura podruma', 'Cellar area'], { min: 0, max: 2000, unit: 'm²' }, { headers: ['Površina podruma'] }),
    number('ceiling_cm', 'FHC', ['Visina plafona', 'Ceiling height'], { min: 150, max: 2000, step: 1, unit: 'cm' }),
    choice('orientation', 'FH', ['Orijentacija', 'Orientation'], [
      ['n', 'Sjever', 'North'], ['ne', 'Sjeveroistok', 'North-east'], ['e', 'Istok', 'East'], ['se', 'Jugoistok', 'South-east'],
      ['s', 'Jug', 'South'], ['sw', 'Jugozapad', 'South-west'], ['w', 'Zapad', 'West'], ['nw', 'Sjeverozapad', 'North-west'],
    ], { headers: ['Primarna orijentacija'] }),
    yesNo('raised_ground', 'FC', ['Visoko prizemlje', 'Raised ground floor']),
    yesNo('attic', 'FH', ['Potkrovlje', 'Attic']),
    yesNo('basement', 'FHC', ['Podrum', 'Cellar'], { headers: ['Podrum / tavan'] }),
    yesNo('pantry', 'FH', ['Ostava', 'Pantry'], { headers: ['Špajz', 'Ostava / špajz'] }),
    yesNo('terrace', 'FH', ['Terasa', 'Terrace']),
    yesNo('loggia', 'F', ['Lođa', 'Loggia']),
    yesNo('french_balcony', 'F', ['Francuski balkon', 'French balcony']),
    yesNo('laundry_room', 'FH', ['Vešeraj', 'Laundry room']),
    yesNo('duplex', 'F', ['Dupleks', 'Duplex']),
    yesNo('penthouse', 'F', ['Penthouse', 'Penthouse']),
    yesNo('period_flat', 'F', ['Salonski stan', 'Period flat']),
    yesNo('shop_window', 'C', ['Izlog', 'Shop window']),
  ],
  building: [
    choice('house_type', 'H', ['Tip kuće', 'House type'], [
      ['detached', 'Samostojeća', 'Detached'], ['semi_detached', 'Dvojna', 'Semi-detached'], ['terraced', 'U nizu', 'Terraced'], ['cottage', 'Vikendica', 'Cottage'],
    ]),
    choice('premises_position', 'C', ['Položaj lokala', 'Position'], [['street', 'Ulica', 'On the street'], ['mall', 'Tržni centar', 'In a shopping centre']]),
    number('build_quality', 'FHC', ['Kvalitet gradnje', 'Build quality'], { min: 1, max: 5, step: 1, words: [
      [1, 'Slab', 'Poor'], [2, 'Skroman', 'Modest'], [3, 'Prosječan', 'Average'], [4, 'Visok', 'High'], [5, 'Luksuzan', 'Luxury'],
    ] }),
    number('year_renovated', 'FHC', ['Godina renoviranja', 'Year renovated'], YEAR, { headers: ['Godina adaptacije'] }),
    choice('energy_class', 'FHC', ['Energetski razred', 'Energy class'], [
      ['a', 'A', 'A'], ['b', 'B', 'B'], ['c', 'C', 'C'], ['d', 'D', 'D'], ['e', 'E', 'E'], ['f', 'F', 'F'], ['g', 'G', 'G'],
    ], { headers: ['Energetski certifikat'] }),
    choice('windows', 'FH', ['Stolarija', 'Windows'], [['pvc', 'PVC', 'PVC'], ['wood', 'Drvo', 'Wood'], ['aluminium', 'Aluminij', 'Aluminium']]),
    choice('flooring', 'FHC', ['Vrsta poda', 'Flooring'], [
      ['parquet', 'Parket', 'Parquet'], ['laminate', 'Laminat', 'Laminate'], ['boards', 'Brodski pod', 'Boards'],
      ['tiles', 'Pločice', 'Tiles'], ['concrete', 'Beton', 'Concrete'], ['other', 'Ostalo', 'Other'],
    ]),
    yesNo('new_build', 'FHC', ['Novogradnja', 'New build']),
    yesNo('under_construction', 'FHC', ['U izgradnji', 'Under construction']),
    yesNo('renovated', 'FHC', ['Nedavno adaptiran', 'Recently renovated'], { headers: ['Renoviran'] }),
    yesNo('insulated_facade', 'FH', ['Termo fasada', 'Insulated facade']),
    yesNo('in_house', 'F', ['Stan u kući', 'Flat in a house']),
    yesNo('corner_unit', 'C', ['Na uglu', 'Corner unit']),
    yesNo('step_free', 'FHC', ['Prilaz za kolica', 'Step-free access']),
    yesNo('gym', 'F', ['Teretana', 'Gym']),
  ],
  outside: [
    number('parking_spaces', 'FHC', ['Broj parking mjesta', 'Parking spaces'], { min: 0, max: 500, step: 1 }),
    choice('access_road', 'HL', ['Prilaz', 'Access road'], [['asphalt', 'Asfalt', 'Asphalt'], ['gravel', 'Makadam', 'Gravel'], ['none', 'Bez puta', 'No road']]),
    number('river_distance_m', 'L', ['Udaljenost od rijeke', 'Distance to a river'], { min: 0, max: 50_000, step: 1, unit: 'm' }),
    yesNo('garage', 'FHC', ['Garaža', 'Garage']),
    yesNo('garage_space', 'FC', ['Garažno mjesto', 'Garage space']),
    yesNo('garden', 'FH', ['Bašta', 'Garden']),
    yesNo('pool', 'H', ['Bazen', 'Pool']),
    yesNo('fence', 'HL', ['Ograda', 'Fence']),
    yesNo('playground', 'FH', ['Igralište', 'Playground']),
    yesNo('view', 'FHL', ['Pogled', 'View']),
    yesNo('waterfront', 'FHCL', ['Uz vodu', 'Waterfront']),
  ],
  equipment: [
    yesNo('furnished', 'FHC', ['Namješten', 'Furnished'], { headers: ['Opremljenost'] }),
    yesNo('air_conditioning', 'FHC', ['Klima', 'Air conditioning']),
    yesNo('fireplace', 'FH', ['Kamin', 'Fireplace']),
    yesNo('fitted_wardrobe', 'FH', ['Ugradbeni plakar', 'Fitted wardrobe']),
    yesNo('sauna', 'FH', ['Sauna', 'Sauna']),
    yesNo('solar_panels', 'HC', ['Solarni paneli', 'Solar panels']),
    yesNo('smoke_extraction', 'C', ['Odvod dima', 'Smoke extraction']),
    yesNo('washing_machine', 'FH', ['Veš mašina', 'Washing machine'], LET),
    yesNo('dishwasher', 'FH', ['Mašina za suđe', 'Dishwasher'], LET),
  ],
  utilities: [
    yesNo('electricity', 'FHCL', ['Struja', 'Electricity']),
    yesNo('water', 'FHCL', ['Voda', 'Mains water']),
    yesNo('sewer', 'FHCL', ['Kanalizacija', 'Sewer']),
    yesNo('gas', 'FHCL', ['Plin', 'Gas']),
    yesNo('utility_connection', 'L', ['Komunalni priključak', 'Utility connection']),
    yesNo('hot_water', 'F', ['Centralna topla voda', 'Central hot water'], { headers: ['Topla voda'] }),
    yesNo('heat_meters', 'F', ['Kalorimetri', 'Heat meters']),
    yesNo('internet', 'FHC', ['Internet', 'Internet']),
    yesNo('cable_tv', 'FH', ['Kablovska TV', 'Cable TV']),
    yesNo('phone_line', 'FHC', ['Telefonski priključak', 'Phone line']),
  ],
  security: [
    yesNo('security_door', 'FHC', ['Blindirana vrata', 'Security door']),
    yesNo('alarm', 'FHC', ['Alarm', 'Alarm']),
    yesNo('cctv', 'FHC', ['Video nadzor', 'CCTV']),
    yesNo('intercom', 'FC', ['Interfon', 'Intercom']),
    yesNo('security_staff', 'FC', ['Obezbjeđenje', 'Security staff']),
    yesNo('reception', 'FC', ['Recepcija', 'Reception']),
  ],
  papers: [
    yesNo('registered_title', 'FHCL', ['Uknjiženo', 'Registered title'], { headers: ['Uknjiženo / ZK'] }),
    yesNo('sole_ownership', 'FHCL', ['Vlasništvo 1/1', 'Sole ownership'], SALE),
    yesNo('building_permit', 'HL', ['Građevinska dozvola', 'Building permit'], SALE),
    yesNo('planning_permit', 'L', ['Urbanistička dozvola', 'Planning permit'], SALE),
    yesNo('occupancy_permit', 'FHC', ['Upotrebna dozvola', 'Occupancy permit'], SALE),
    yesNo('mortgaged', 'FHCL', ['Pod hipotekom', 'Mortgaged'], SALE),
    yesNo('mortgage_eligible', 'FHCL', ['Može na kredit', 'Mortgage-eligible'], SALE),
  ],
  terms: [
    choice('advertiser', 'FHCL', ['Oglašivač', 'Advertiser'], [
      ['owner', 'Vlasnik', 'Owner'], ['agency', 'Agencija', 'Agency'], ['investor', 'Investitor', 'Developer'],
    ], { factor: false }),
    number('service_charge_bam', 'FC', ['Mjesečno održavanje', 'Monthly service charge'], { min: 0, max: 100_000, unit: 'KM' }, { deals: ['sale', 'rent'], factor: false }),
    date('available_from', 'FHCL', ['Useljivo od', 'Available from'], RENT),
    yesNo('move_in_ready', 'FHC', ['Odmah useljivo', 'Ready to move in'], { deals: ['sale', 'rent'] }),
    yesNo('currently_let', 'FHCL', ['Trenutno iznajmljeno', 'Currently let'], { ...SALE, headers: ['Iznajmljeno'] }),
    yesNo('vat_refund', 'FH', ['Povrat PDV-a', 'VAT refund possible'], SALE),
    yesNo('swap', 'FHCL', ['Moguća zamjena', 'Swap considered'], { ...SALE, factor: false }),
    yesNo('business_transfer', 'C', ['Ustupanje posla', 'Business transfer'], { deals: ['sale', 'rent'], factor: false }),
    yesNo('deposit', 'FHCL', ['Depozit', 'Deposit'], RENT),
    yesNo('bills_included', 'FHC', ['Režije uključene', 'Bills included'], RENT),
    yesNo('students', 'FH', ['Za studente', 'Students welcome'], RENT),
    yesNo('workers', 'FH', ['Smještaj za radnike', "Workers' housing"], RENT),
    yesNo('pets', 'FH', ['Kućni ljubimci', 'Pets allowed'], LET),
    yesNo('smoking', 'FH', ['Dozvoljeno pušenje', 'Smoking allowed'], LET),
    yesNo('self_check_in', 'FH', ['Samostalna prijava', 'Self check-in'], STAY),
  ],
};

/** Every fact that a property can have. Forms, filters, imports and the valuation all read this. */
export const ATTRIBUTES: readonly Attribute[] = Object.entries(ENTRIES).flatMap(
  ([group, entries]) => entries.map((entry) => entry(group as AttributeGroup)),
);

export const ATTRIBUTES_BY_KEY: ReadonlyMap<string, Attribute> = new Map(
  ATTRIBUTES.map((attribute) => [attribute.key, attribute]),
);

export function attributesFor(type: PropertyType, deal: Deal): Attribute[] {
  return ATTRIBUTES.filter(({ types, deals }) => types.includes(type) && deals.includes(deal));
}
