import { applicableFacts, joinFacts, splitFacts } from '@kvadrat/core/catalogue';
import { likelyPriceSlip, listingConflicts, type ListingFields } from '@kvadrat/core/listings';
import { fold, sarajevoDay } from '@kvadrat/core/local';
import { fullPlaceName } from '@kvadrat/core/places';

import { ApiError, type Context } from '#platform';

import { ownFiles } from '../media';
import { locatePin } from '../places';
import { areaCentre } from './public-point';
import type { ListingRow } from './tables';

/** The columns that follow from what the seller says. */
export type Content = Pick<
  ListingRow,
  keyof ListingFields | `${'pin' | 'area'}_${'lat' | 'lng'}` | 'photo_blurhashes' | 'search_text'
>;

function refuseConflicts(ctx: Context, fields: ListingFields): void {
  const conflicts = listingConflicts(fields, sarajevoDay(ctx.now()));
  const [first] = Object.values(conflicts);
  if (first) throw new ApiError(400, 'invalid', first, conflicts);
}

/** Checks a listing's fields as a whole, and turns them into columns. */
export async function contentOf(
  ctx: Context,
  ownerId: string,
  fields: ListingFields,
  before?: ListingRow,
): Promise<Content> {
  const { deal, type, area_m2, price_bam } = fields;
  const { title = '', description = '', exact_location = false } = fields;
  const pin = { lat: fields.lat, lng: fields.lng };
  const place = await locatePin(ctx, pin, fields.location_id);
  refuseConflicts(ctx, fields);
  const photos = await ownFiles(ctx, ownerId, fields.photos, 'photos');
  const centre = await areaCentre(ctx, ownerId, pin, before);
  const roomBefore = (file: string): Content['photo_rooms'][number] | undefined =>
    before?.photo_rooms[before.photos.indexOf(file)];

  return {
    deal,
    type,
    location_id: place.id,
    ...(exact_location ? pin : centre),
    exact_location,
    pin_lat: pin.lat,
    pin_lng: pin.lng,
    area_lat: centre.lat,
    area_lng: centre.lng,
    area_m2,
    ...splitFacts(applicableFacts(joinFacts(fields), type, deal)),
    photos: photos.map(({ file }) => file),
    photo_blurhashes: photos.map(({ blurhash }) => blurhash),
    photo_rooms: photos.map(
      ({ file }, index) =>
        (fields.photo_rooms ? fields.photo_rooms[index] : roomBefore(file)) ?? null,
    ),
    title,
    description,
    search_text: fold([title, description, fullPlaceName(place)].join(' ')),
    price_bam,
    price_unusual: fields.price_unusual === true || likelyPriceSlip(fields) !== null,
  };
}
