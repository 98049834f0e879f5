export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  section: 48,
  page: 64,
} as const;

export const RADII = {
  control: 16,
  card: 20,
  dialog: 28,
  sky: 40,
  pill: 999,
} as const;

/** A window whose shorter side is below this gets the phone layouts. */
export const MIN_TABLET_SIDE = 520;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_MS = 180;
export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.55)';

/** Font sizes on a tablet and on a phone, before the system's font scale. */
export const TEXT_VARIANTS = {
  display: { size: 44, compactSize: 26, weight: 'Bold' },
  title: { size: 30, compactSize: 22, weight: 'Bold' },
  heading: { size: 22, compactSize: 18, weight: 'SemiBold' },
  label: { size: 18, compactSize: 16, weight: 'Medium' },
  body: { size: 18, compactSize: 16, weight: 'Regular' },
  caption: { size: 15, compactSize: 13, weight: 'Regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type FontWeight = (typeof TEXT_VARIANTS)[TextVariant]['weight'];

export const MAX_FONT_SCALE = 1.3;

/** Colours of whatever sits on the sky, in every theme. */
export const SKY_FOREGROUND = {
  text: '#FFFFFF',
  gold: '#FFD98A',
  glow: '#FFC24D',
  sun: '#FFF1C2',
  lowSun: '#FFC27A',
  moon: '#F4F0E2',
} as const;

/** Chips and the inside of the ring darken the sky by this much. */
export const SKY_SCRIM_OPACITY = 0.35;
export const RING_SCRIM_OPACITY = 0.2;

/** The native launch screens' background, which stays until the first screen is ready. */
export const LAUNCH_COLOR = '#070C24';

export const SUN_HALO_OPACITY = 0.36;
export const HORIZON_GLOW_OPACITY = 0.4;
/** A halo's radius, in radii of the sun or the moon. */
export const HALO_SCALE = 4;
export const HALO_FALLOFF = [
  { offset: 1 / HALO_SCALE, strength: 1 },
  { offset: 0.4, strength: 0.45 },
  { offset: 0.62, strength: 0.1 },
  { offset: 1, strength: 0 },
];
