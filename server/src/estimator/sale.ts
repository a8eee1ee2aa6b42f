import type { Facts, PropertyType } from '@kvadrat/core/catalogue';
import type { Day } from '@kvadrat/core/local';

/** A property to value. It has no price, so an asking price cannot reach its own estimate. */
export interface Subject {
  type: PropertyType;
  lat: number;
  lng: number;
  area_m2: number;
  facts: Facts;
  /** Placed by the name of its neighbourhood or street, not by coordinates. */
  is_approximate?: boolean;
}

export interface Sale extends Subject {
  id: string;
  sale_date: Day;
  price_bam: number;
  is_approximate: boolean;
  is_sample: boolean;
}

/** A listing for sale. It teaches what facts are worth, and is never a comparable. */
export interface Offer extends Subject {
  owner_id: string;
  price_bam: number;
}
