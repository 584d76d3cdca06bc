import type {TextStyle} from 'react-native';

/** Dark only, because a light surround distorts the judgement of exposure. */
export const colors = {
  background: '#000000',
  surface: '#141417',
  surfaceRaised: '#1C1C20',
  control: '#2A2A30',
  separator: '#2A2A30',
  track: '#48484F',
  text: '#FFFFFF',
  textSecondary: '#A0A0A8',
  /** Text on `accent` and on white. */
  textInverse: '#000000',
  accent: '#FFC857',
  accentSurface: '#3A3120',
  recording: '#FF453A',
  /** The red that keeps a contrast of 4.5:1 under white text. */
  recordingSurface: '#D92D20',
  success: '#4CD97B',
  /** Behind a sheet, and over the part of the picture that is not recorded. */
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Behind labels and controls on the picture. */
  overlay: 'rgba(0, 0, 0, 0.62)',
  /** Panels on the picture. */
  panel: 'rgba(20, 20, 23, 0.96)',
  guide: 'rgba(255, 255, 255, 0.75)',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {
  label: 8,
  media: 12,
  button: 14,
  card: 16,
  sheet: 28,
  round: 999,
} as const;

export const typography = {
  largeTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  title: {fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2},
  headline: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
  bodyStrong: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 17, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 17, fontWeight: '600'},
  label: {fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.2},
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const MIN_TOUCH_SIZE = 44;

/** A touch that moves further, in points, is not a tap. A tap gesture has no limit by default. */
export const MAX_TAP_DISTANCE = 12;

/** Reanimated skips timing animations while Reduce Motion is on. */
export const motion = {duration: 200} as const;

/** The limit of the system text size inside controls of a fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
