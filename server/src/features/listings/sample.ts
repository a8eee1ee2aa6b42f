import { TYPE_LABELS, type Deal, type PropertyType } from '@kvadrat/core/catalogue';
import { movedBy } from '@kvadrat/core/geo';
import { newListing } from '@kvadrat/core/listings';
import { subHours } from 'date-fns';

import { seededRandom, type Context, type Random } from '#platform';

import { findOrCreateUser } from '../accounts';
import { publicUrl, recordPhoto, writePhoto } from '../media';
import { sampleMarkets, sampleProperty, type SampleMarket } from '../places';
import { publishListing } from './publishing';
import { drawScene, PALETTES, SCENES, type Scene } from './sample-pictures';

const LISTING_COUNT = 140;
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

async function drawAlbum(ctx: Context, ownerId: string): Promise<Map<Scene, string[]>> {
  const album = new Map<Scene, string[]>();
  for (const scene of SCENES) {
    const files = await Promise.all(
      PALETTES.map(async (palette) => writePhoto(ctx, await drawScene(scene, palette))),
    );
    for (const file of files) await recordPhoto(ctx, ownerId, file);
    album.set(scene, files.map(publicUrl));
  }
  return album;
}

function describe(random: Random, market: SampleMarket, album: Map<Scene, string[]>): unknown {
  const type = random.pick(TYPE_MIX);
  const deal = type === 'flat' || type === 'house' ? random.pick(HOME_DEALS) : 'sale';
  const { value, area_m2, facts } = sampleProperty(random, market, type);
  const photos = SCENES_OF[type].map((scene) => random.pick(album.get(scene) ?? []));
  return {
    type,
    deal,
    area_m2,
    ...facts,
    ...movedBy(market.place, random.normal() * 120, random.normal() * 120),
    price_bam: Math.ceil(
      Number((value * SHARE_OF_VALUE[deal]).toPrecision(deal === 'sale' ? 3 : 2)),
    ),
    photos: type === 'flat' && random.chance(0.5) ? photos.reverse() : photos,
    title: `${TYPE_LABELS[type].bs}, ${market.place.name}`,
    description: 'Ovo je primjer oglasa. Nekretnina ne postoji, a slike su nacrtane.',
  };
}

export async function addSampleListings(ctx: Context): Promise<void> {
  const random = seededRandom(3);
  const seller = await findOrCreateUser(ctx, 'seller@example.com');
  const album = await drawAlbum(ctx, seller.id);
  const markets = await sampleMarkets(ctx);
  const busy = markets.filter(({ isBusy }) => isBusy);

  for (let index = 0; index < LISTING_COUNT; index += 1) {
    const input = newListing.parse(
      describe(random, random.pick(index % 5 === 4 ? markets : busy), album),
    );
    const postedAt = subHours(ctx.now(), 1 + index * 4);
    await publishListing({ ...ctx, now: () => postedAt }, seller.id, input);
  }
  await ctx.db
    .updateTable('listings')
    .set({ is_sample: true })
    .where('owner_id', '=', seller.id)
    .execute();
}
