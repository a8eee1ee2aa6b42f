import { ATTRIBUTES } from '../catalogue';
import type { Localized } from '../local';

interface SaleField {
  label: Localized;
  /** Column names besides the key and the labels, best first. */
  headers: readonly string[];
}

const field = (bs: string, en: string, headers: string): SaleField => ({
  label: { bs, en },
  headers: headers.split(', '),
});

// prettier-ignore
const OWN_FIELDS = {
  source_ref: field('Broj ugovora', 'Reference', 'Br. ugovora, Oznaka ugovora, Broj predmeta, Ugovor, OPU, Referenca, Contract number, Contract no, Contract, Ref, ID'),
  source_office: field('Ured', 'Source office', 'Izvor, Ispostava, Područna jedinica, Sud, Office, Source'),
  type: field('Vrsta nekretnine', 'Property type', 'Vrsta nepokretnosti, Tip nekretnine, Tip nepokretnosti, Nekretnina, Vrsta, Tip'),
  sale_date: field('Datum ugovora', 'Sale date', 'Datum prodaje, Datum kupoprodaje, Datum zaključenja, Datum prometa, Contract date, Date of sale, Datum, Date'),
  price_bam: field('Cijena', 'Price', 'Cena, Ugovorena cijena, Ugovorena cena, Kupoprodajna cijena, Kupoprodajna cena, Prodajna cijena, Ukupna cijena, Sale price, Iznos, Amount'),
  currency: field('Valuta', 'Currency', 'Oznaka valute'),
  area_m2: field('Površina objekta', 'Building area', 'Korisna površina, Površina stana, Površina, Kvadratura, Floor area, Area, Size, m2'),
  share: field('Udio', 'Share', 'Udeo, Obim prava, Suvlasnički dio, Suvlasnički udio, Dio'),
  lat: field('Geografska širina', 'Latitude', 'Geo. širina, Latituda'),
  lng: field('Geografska dužina', 'Longitude', 'Geo. dužina, Longituda, Lon, Long'),
  gk_y: field('Gauss-Krüger Y', 'Gauss-Krüger Y', 'Y, Koordinata Y, Y koordinata, Easting, E'),
  gk_x: field('Gauss-Krüger X', 'Gauss-Krüger X', 'X, Koordinata X, X koordinata, Northing, N'),
  street: field('Ulica', 'Street', 'Adresa nekretnine, Ulica i broj, Adresa, Address'),
  neighbourhood: field('Naselje', 'Neighbourhood', 'Neighborhood, Kvart, Naseljeno mjesto, Lokacija, Mjesto, Mesto, Location'),
  cadastral: field('Katastarska općina', 'Cadastral municipality', 'Katastarska opština, KO, Kat. općina, Kat. opština'),
  municipality: field('Općina', 'Municipality', 'Opština, Grad/općina, Grad, City'),
};

/** Everything that a column of a sales file can hold. */
export const SALE_FIELDS: ReadonlyMap<string, SaleField> = new Map<string, SaleField>([
  ...Object.entries(OWN_FIELDS),
  ...ATTRIBUTES.filter(({ deals }) => deals.includes('sale')).map(
    (each) => [each.key, each] as const,
  ),
]);
