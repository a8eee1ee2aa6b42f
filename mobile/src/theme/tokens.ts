// The look, defined once: Tailwind's theme is generated from this file.

const light = {
  page: '#F1F2F6',
  surface: '#FFFFFF',
  well: '#F5F5F5',
  line: '#E5E5E5',
  'line-strong': '#8C8C8C',
  ink: '#171717',
  'ink-soft': '#525252',
  'ink-faint': '#666666',
  /** A fill under `on-fill` text. The `-ink` roles are the same hues as text. */
  action: '#2563EB',
  'action-ink': '#1D4ED8',
  'action-tint': '#DBEAFE',
  brand: '#DC2626',
  'brand-ink': '#B91C1C',
  'brand-tint': '#FEE2E2',
  'good-ink': '#166534',
  'good-tint': '#DCFCE7',
  'caution-ink': '#92400E',
  'caution-tint': '#FEF3C7',
  'on-fill': '#FFFFFF',
  /** Behind text or icons that sit on a photo. */
  veil: 'rgba(10, 10, 10, 0.62)',
  'map-land': '#EEF3E8',
  'map-abroad': '#DDE1E7',
};
export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  ...light,
  page: '#0A0A0A',
  surface: '#171717',
  well: '#262626',
  line: '#2E2E2E',
  'line-strong': '#737373',
  ink: '#FAFAFA',
  'ink-soft': '#B8B8B8',
  'ink-faint': '#9E9E9E',
  'action-ink': '#7CB0FB',
  'action-tint': '#172554',
  'brand-ink': '#F87171',
  'brand-tint': '#3B0A0A',
  'good-ink': '#4ADE80',
  'good-tint': '#052E16',
  'caution-ink': '#FBBF24',
  'caution-tint': '#451A03',
  'map-land': '#1E2620',
  'map-abroad': '#111316',
};

export const PALETTES = { light, dark };

export const RADII = { none: 0, sm: 6, md: 10, lg: 14, xl: 20, '2xl': 28, full: 9999 };

export const FONTS = {
  regular: 'DMSans_400Regular',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
};

export const TYPE_SCALE = {
  display: { size: 34, line: 40, tracking: -0.7 },
  headline: { size: 28, line: 34, tracking: -0.5 },
  title: { size: 22, line: 28, tracking: -0.3 },
  heading: { size: 18, line: 24, tracking: -0.2 },
  body: { size: 16, line: 24, tracking: 0 },
  small: { size: 14, line: 20, tracking: 0.1 },
  caption: { size: 12, line: 16, tracking: 0.2 },
  micro: { size: 11, line: 14, tracking: 0.4 },
};

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.14)' },
};

export const PAGE_MARGIN = 16;
export const PAGE_WIDTH = 720;
