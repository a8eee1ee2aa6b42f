import sharp from 'sharp';

// Drawn pictures for the demo, on a canvas of 300 by 200.

export const SCENES = ['block', 'house', 'room', 'kitchen', 'shop', 'meadow'] as const;
export type Scene = (typeof SCENES)[number];

export const PALETTES = [
  { sky: '#BFDDF5', wall: '#F3E6D3', accent: '#C8553D', deep: '#35506B' },
  { sky: '#FBD9B9', wall: '#E9EDF1', accent: '#2F7F79', deep: '#3D3B54' },
  { sky: '#D5E8E4', wall: '#E8D2C3', accent: '#D9A036', deep: '#4A5D4F' },
];
type Palette = (typeof PALETTES)[number];

const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const shape = (path: string, fill: string): string => `<path d="${path}" fill="${fill}"/>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const tree = (x: number, y: number): string =>
  box(x - 1.5, y, 3, 26, '#6B4F3A') +
  disc(x, y - 4, 14, '#5C8F55') +
  disc(x + 6, y + 3, 9, '#4C7D49');

const outdoors = ({ sky }: Palette): string =>
  box(0, 0, 300, 200, sky) +
  disc(252, 38, 15, '#FFF6DE') +
  shape('M0 120L55 72 105 108 170 62 240 110 300 80V200H0Z', '#9DB8B5') +
  shape('M0 150Q80 112 160 142T300 132V200H0Z', '#8DB578');

const indoors = ({ wall, sky }: Palette): string =>
  box(0, 0, 300, 200, wall) +
  box(0, 152, 300, 48, '#C49A6C') +
  repeat(4, (row) => box(0, 160 + row * 11, 300, 0.6, '#A87F55')) +
  box(196, 28, 80, 84, '#FFFFFF', 2) +
  box(200, 32, 72, 76, sky) +
  shape('M200 108V88L222 68 246 90 272 74V108Z', '#9DB8B5') +
  box(234.5, 32, 3, 76, '#FFFFFF');

const DRAWINGS: Record<Scene, (palette: Palette) => string> = {
  block: (p) =>
    outdoors(p) +
    box(84, 34, 132, 146, p.wall) +
    box(80, 29, 140, 6, p.deep) +
    repeat(20, (n) => box(94 + (n % 4) * 30, 44 + Math.floor(n / 4) * 24, 22, 15, p.deep, 1)) +
    repeat(5, (n) => box(121, 53 + n * 24, 58, 7, p.accent, 1)) +
    box(141, 163, 18, 17, p.deep) +
    box(0, 180, 300, 20, '#A9AFB5') +
    tree(48, 154) +
    tree(254, 154),
  house: (p) =>
    outdoors(p) +
    box(92, 98, 116, 72, p.wall) +
    box(180, 58, 10, 26, p.deep) +
    shape('M80 100L122 58H178L220 100Z', p.accent) +
    repeat(3, (n) => box(104 + n * 36, 108, 20, 18, p.deep, 1)) +
    repeat(2, (n) => box(104 + n * 72, 138, 20, 18, p.deep, 1)) +
    box(141, 138, 18, 32, '#6B4F3A', 1) +
    shape('M141 170H159L176 200H124Z', '#D9CDB8') +
    tree(52, 146) +
    tree(250, 150),
  room: (p) =>
    indoors(p) +
    box(66, 42, 64, 42, '#FFFFFF', 1) +
    shape('M70 80L88 54 102 70 112 60 126 80Z', p.accent) +
    box(46, 172, 170, 18, '#EFE7DA', 9) +
    box(40, 106, 120, 44, p.deep, 8) +
    box(32, 130, 136, 30, p.deep, 7) +
    box(50, 114, 24, 20, p.accent, 5) +
    box(126, 114, 24, 20, '#FFFFFF', 5) +
    box(240, 144, 18, 20, p.accent, 3) +
    disc(249, 132, 14, '#5C8F55'),
  kitchen: (p) =>
    indoors(p) +
    repeat(
      4,
      (n) =>
        box(18 + n * 41, 30, 39, 40, '#FFFFFF', 2) +
        box(18 + n * 41, 114, 39, 46, p.deep, 2) +
        box(31 + n * 41, 120, 13, 2, '#FFFFFF', 1),
    ) +
    box(15, 108, 168, 6, '#8A6A48', 1) +
    box(40, 95, 22, 13, p.accent, 3) +
    box(204, 136, 76, 5, '#8A6A48', 2) +
    repeat(2, (n) => box(212 + n * 56, 141, 4, 38, '#6B4F3A')),
  shop: (p) =>
    box(0, 0, 300, 200, p.wall) +
    repeat(5, (n) => box(22 + n * 56, 10, 32, 34, p.deep, 1)) +
    box(34, 84, 232, 96, p.deep) +
    box(42, 98, 150, 72, p.sky) +
    box(202, 98, 56, 82, p.sky) +
    repeat(12, (n) => box(30 + n * 20, 64, 20, 28, n % 2 ? '#FFFFFF' : p.accent, 3)) +
    box(0, 180, 300, 20, '#A9AFB5'),
  meadow: (p) =>
    outdoors(p) +
    shape('M30 190L90 150H230L285 190Z', '#B5CF86') +
    repeat(14, (n) => box(20 + n * 20, 178, 2.5, 16, '#6B4F3A')) +
    box(20, 183, 262, 1.5, '#6B4F3A') +
    tree(40, 128) +
    tree(268, 122),
};

export function drawScene(scene: Scene, palette: Palette): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 300 200">${DRAWINGS[scene](palette)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
