import { readdir, readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import { PHOTO_MOST_BYTES } from '@kvadrat/core/media';
import { isBlurhashValid } from 'blurhash';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { HAS_REFERENCE, plainPhoto, referencePath, useTestServer } from '#testing';

import { readFile as readStored, recordUses, signedUrl, storeFile } from '.';
import { sweepUnusedMedia } from './sweep';

const DAY_MINUTES = 24 * 60;

const server = useTestServer();
let member;
beforeAll(async () => void (member = await server.signIn()));

const upload = (bytes) => member.upload('/media', bytes, 'photo.jpg');
const download = async (url) => (await server.guest.get(url)).body;
const stored = async (bytes) => download((await upload(bytes)).body.url);
const fileOf = (url) => url.match(/media\/([^?]+)/)[1];
const redrawn = async () => sharp(await plainPhoto());

async function expectBare(jpeg) {
  const { format, exif, xmp, iptc, icc, orientation } = await sharp(jpeg).metadata();
  expect({ format, exif, xmp, iptc, icc, orientation }).toEqual({ format: 'jpeg' });
}

describe('an upload', () => {
  it('is turned upright, stripped and kept in three sizes', async () => {
    const sideways = await sharp(await plainPhoto({ width: 1500, height: 3000 }))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 51/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    const { body } = await upload(sideways);
    expect(body).toMatchObject({ width: 2048, height: 1024 });
    expect(isBlurhashValid(body.blurhash).result).toBe(true);

    for (const [size, width] of Object.entries({ small: 480, medium: 1080, full: 2048 })) {
      const copy = await download(`${body.url}&size=${size}`);
      expect(await sharp(copy).metadata()).toMatchObject({ width, height: width / 2 });
      await expectBare(copy);
    }
  });

  it.each([
    ['WebP', (image) => image.webp(), [122, 156, 198]],
    ['16-bit PNG', (image) => image.toColourspace('rgb16').png(), [122, 156, 198]],
    ['CMYK JPEG', (image) => image.withIccProfile('cmyk').toColourspace('cmyk'), [122, 156, 198]],
    ['Display P3 JPEG', (image) => image.withIccProfile('p3'), [122, 156, 198]],
    ['grey JPEG', (image) => image.toColourspace('b-w'), [153, 153, 153]],
    ['transparent PNG', (image) => image.ensureAlpha(0).png(), [255, 255, 255]],
  ])('keeps the colours of a %s, whatever its name', async (_name, saveAs, colour) => {
    const { channels } = await sharp(
      await stored(await saveAs(await redrawn()).toBuffer()),
    ).stats();
    expect(channels.map(({ mean }) => mean)).toEqual(
      colour.map((value) => expect.closeTo(value, -1.2)),
    );
  });

  it.each([
    ['nothing', 'not_a_photo', async () => Buffer.alloc(0)],
    [
      'SVG',
      'not_a_photo',
      async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['GIF', 'not_a_photo', async () => (await redrawn()).gif().toBuffer()],
    ['TIFF', 'not_a_photo', async () => (await redrawn()).tiff().toBuffer()],
    ['half a JPEG', 'damaged_photo', async () => (await plainPhoto()).subarray(0, 900)],
    ['a broken HEIC', 'damaged_photo', async () => Buffer.from('\0\0\0\x18ftypheic and no more')],
  ])('of %s is refused as %s', async (_name, code, make) => {
    const { status, body } = await upload(await make());
    expect([status, body.error.code]).toEqual([400, code]);
  });

  it('is refused past the caps on bytes and pixels', async () => {
    const png = await (await redrawn()).png().toBuffer();
    png.writeUInt32BE(9000, 16);
    png.writeUInt32BE(9000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    expect((await upload(png)).body.error.code).toBe('too_many_pixels');

    const padded = async (length) => upload(Buffer.concat([await plainPhoto()], length));
    expect((await padded(PHOTO_MOST_BYTES)).status).toBe(201);
    expect((await padded(PHOTO_MOST_BYTES + 1)).status).toBe(413);
  });

  it('has the fingerprint of the same picture, and not of another', async () => {
    const fingerprint = async (bytes) => (await upload(bytes)).body.fingerprint;
    const first = await fingerprint(await plainPhoto());
    expect(await fingerprint(await (await redrawn()).png().toBuffer())).toBe(first);
    expect(await fingerprint(await plainPhoto({ colour: '#c67a7a' }))).not.toBe(first);
  });

  it('is reached only by its own signed address, and only for a while', async () => {
    const [{ body: one }, { body: other }] = [
      await upload(await plainPhoto()),
      await upload(await plainPhoto()),
    ];
    const [bare] = one.url.split('?');
    expect((await server.guest.upload('/media', await plainPhoto())).status).toBe(401);
    expect((await server.guest.get(bare)).status).toBe(404);
    expect((await server.guest.get(`${bare}?${other.url.split('?')[1]}`)).status).toBe(404);
    server.advanceMinutes(2 * DAY_MINUTES);
    expect((await server.guest.get(one.url)).status).toBe(404);
  });
});

it('serves a file of another kind as it was given, and keeps it out of listings', async () => {
  const voice = { kind: 'voice', contentType: 'audio/mp4', extension: 'm4a' };
  const file = await storeFile(server.ctx, member.user.id, voice, Buffer.from('sound'));
  const url = signedUrl(server.ctx, file);

  const { body, headers } = await server.guest.get(`${url}&size=small`);
  expect([body.toString(), headers.get('content-type')]).toEqual(['sound', 'audio/mp4']);
  expect((await member.postListing({ photos: [url] })).status).toBe(400);
});

it('sweeps a file 30 days after its last use, and never one in use', async () => {
  const files = [];
  while (files.length < 3) files.push(fileOf((await upload(await plainPhoto())).body.url));
  const [, held, released] = files;
  const keptAfter = async (days) => {
    server.advanceMinutes(days * DAY_MINUTES);
    await sweepUnusedMedia.run(server.ctx, {});
    await server.settle();
    const reads = await Promise.allSettled(files.map((file) => readStored(server.ctx, file)));
    return files.filter((_, index) => reads[index].status === 'fulfilled');
  };

  await recordUses(server.ctx, 'test', [held, released], 'private');
  expect(await keptAfter(29)).toEqual(files);
  await recordUses(server.ctx, 'test', [held], 'private');
  expect(await keptAfter(2)).toEqual([held, released]);
  expect(await keptAfter(29)).toEqual([held]);
});

describe.skipIf(!HAS_REFERENCE)('real photos', () => {
  const read = (name) => readFile(referencePath(`photos/${name}`));

  it('all come out as bare JPEGs, HEIC and geotagged ones too', async () => {
    const names = (await readdir(referencePath('photos'))).filter((name) => name.includes('.'));
    expect(names).toContain('iphone.heic');
    await Promise.all(names.map(async (name) => expectBare(await stored(await read(name)))));
  });

  it('come out the same way up from all eight orientations', async () => {
    const names = await readdir(referencePath('photos/orientation'));
    const [upright, ...others] = await Promise.all(
      names
        .filter((name) => name.endsWith('.jpg'))
        .map(async (name) => {
          const copy = await stored(await read(`orientation/${name}`));
          return sharp(copy).resize(12).greyscale().raw().toBuffer();
        }),
    );
    expect(others).toHaveLength(7);
    for (const pixels of others) {
      const difference = pixels.reduce((sum, value, at) => sum + Math.abs(value - upright[at]), 0);
      expect(difference / pixels.length).toBeLessThan(5);
    }
  });
});
