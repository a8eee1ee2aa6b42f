import { TYPE_LABELS, type Deal, type PropertyType } from '@kvadrat/core/catalogue';
import { movedBy } from '@kvadrat/core/geo';
import { newListing, type NewListing, type PhotoRoom } from '@kvadrat/core/listings';
import { subMinutes } from 'date-fns';

import { seededRandom, type Context, type Random } from '#platform';

import { findOrCreateUser } from '../accounts';
import { publicUrl, storePhoto } from '../media';
import { sampleMarkets, sampleProperty, type SampleMarket } from '../places';
import { editListing } from './editing';
import { publishListing } from './publishing';
import { drawScene, PALETTES, SCENES, type Scene } from './sample-pictures';
import { sell } from './statuses';

const LISTING_COUNT = 140;
const PRICE_CUT = 0.04;
const TYPE_MIX: PropertyType[] = [
  'flat',
  'flat',
  'flat',
  'flat',
  'flat',
  'house',
  'house',
  'commercial',
  'land',
];
const HOME_DEALS: Deal[] = ['sale', 'sale', 'sale', 'sale', 'rent', 'short_stay'];
const SHARE_OF_VALUE: Record<Deal, number> = { sale: 1.04, rent: 0.0035, short_stay: 0.0004 };
const SCENES_OF: Record<PropertyType, Scene[]> = {
  flat: ['block', 'room', 'kitchen'],
  house: ['house', 'room', 'kitchen'],
  commercial: ['shop'],
  land: ['meadow'],
};
const ROOM_OF: Record<Scene, PhotoRoom | null> = {
  block: 'exterior',
  house: 'exterior',
  shop: 'exterior',
  room: 'living_room',
  kitchen: 'kitchen',
  meadow: null,
};

async function drawAlbum(ctx: Context, ownerId: string): Promise<Map<Scene, string[]>> {
  const album = new Map<Scene, string[]>();
  for (const scene of SCENES) {
    const photos = await Promise.all(
      PALETTES.map(async (palette) => storePhoto(ctx, ownerId, await drawScene(scene, palette))),
    );
    album.set(
      scene,
      photos.map(({ file }) => publicUrl(file)),
    );
  }
  return album;
}

const rounded = (price: number, deal: Deal): number =>
  Math.ceil(Number(price.toPrecision(deal === 'sale' ? 3 : 2)));

function describe(
  random: Random,
  market: SampleMarket,
  album: Map<Scene, string[]>,
  [type, deal]: [PropertyType, Deal],
): NewListing {
  const { value, area_m2, facts } = sampleProperty(random, market, type);
  const scenes =
    type === 'flat' && random.chance(0.5) ? SCENES_OF.flat.toReversed() : SCENES_OF[type];
  return newListing.parse({
    type,
    deal,
    area_m2,
    ...facts,
    ...movedBy(market.place, random.normal() * 120, random.normal() * 120),
    price_bam: rounded(value * SHARE_OF_VALUE[deal], deal),
    photos: scenes.map((scene) => random.pick(album.get(scene) ?? [])),
    photo_rooms: scenes.map((scene) => ROOM_OF[scene]),
    title: `${TYPE_LABELS[type].bs}, ${market.place.name}`,
    description: 'Ovo je primjer oglasa. Nekretnina ne postoji, a slike su nacrtane.',
  });
}

function pickOffer(random: Random): [PropertyType, Deal] {
  const type = random.pick(TYPE_MIX);
  return [type, type === 'flat' || type === 'house' ? random.pick(HOME_DEALS) : 'sale'];
}

/** Publishes a listing `hoursAgo`, lowers its price `cuts` times on the way to today, and may sell it. */
async function liveThrough(
  ctx: Context,
  ownerId: string,
  fields: NewListing,
  { hoursAgo, cuts, isSold }: { hoursAgo: number; cuts: number; isSold: boolean },
): Promise<void> {
  const after = (shareOfAge: number): Context => ({
    ...ctx,
    now: () => subMinutes(ctx.now(), hoursAgo * 60 * (1 - shareOfAge)),
  });
  const priceWith = (cutsLeft: number): { price_bam: number } => ({
    price_bam: rounded(fields.price_bam * (1 + PRICE_CUT * cutsLeft), fields.deal),
  });
  let row = await publishListing(after(0), ownerId, { ...fields, ...priceWith(cuts) });
  for (let cut = 1; cut <= cuts; cut += 1)
    row = await editListing(after(cut / 3), row, priceWith(cuts - cut));
  if (isSold) await sell(after(0.9), row, priceWith(-1).price_bam);
}

export async function addSampleListings(ctx: Context): Promise<void> {
  const random = seededRandom(3);
  const seller = await findOrCreateUser(ctx, 'seller@example.com');
  const album = await drawAlbum(ctx, seller.id);
  const markets = await sampleMarkets(ctx);
  const busy = markets.filter(({ isBusy }) => isBusy);

  for (let index = 0; index < LISTING_COUNT; index += 1) {
    const market = random.pick(index % 5 === 4 ? markets : busy);
    const fields = describe(random, market, album, index ? pickOffer(random) : ['flat', 'sale']);
    const isForSale = fields.deal === 'sale';
    await liveThrough(ctx, seller.id, fields, {
      hoursAgo: 1 + index * 4,
      cuts: isForSale ? random.pick(index < 6 ? [0, 1] : [0, 0, 1, 2]) : 0,
      isSold: isForSale && index > 30 && random.chance(0.2),
    });
  }
  await ctx.db
    .updateTable('listings')
    .set({ is_sample: true })
    .where('owner_id', '=', seller.id)
    .execute();
}
