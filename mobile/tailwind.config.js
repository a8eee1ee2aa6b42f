const { FONTS, PAGE_WIDTH, PALETTES, RADII, TYPE_SCALE } = require('./src/theme/tokens');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, colour]) => [`--${role}`, colour]));

module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset colours placeholders with this.
      gray: { 400: 'var(--ink-faint)' },
      ...mapValues(PALETTES.light, (_, role) => `var(--${role})`),
    },
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    fontFamily: mapValues(FONTS, (font) => [font, 'system-ui', 'sans-serif']),
    fontWeight: {},
    fontSize: mapValues(TYPE_SCALE, ({ size, line, tracking }) => [
      `${size}px`,
      { lineHeight: `${line}px`, letterSpacing: `${tracking}px` },
    ]),
    extend: { maxWidth: { page: `${PAGE_WIDTH}px` } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
