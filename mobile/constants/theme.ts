import { Platform, type TextStyle } from 'react-native';

export const color = {
  accent: '#346556',
  accentTint: '#EAF4EE',
  accentDark: '#204036',
  page: '#F4F7F5',
  card: '#FFFFFF',
  hairline: '#E5ECE9',
  rule: '#D5DFDA',
  inputBorder: '#7F8C87',
  text: '#0D0F0E',
  secondary: '#3A4844',
  muted: '#5F6965',
  faint: '#A9B5B0',
  inverse: '#FFFFFF',
  inverseMuted: '#D5E6DD',
  approve: '#047857',
  revise: '#B45309',
  reject: '#B91C1C',
  bar: '#1C1C1E',
  barIdle: '#8E8E93',

  backdrop: 'rgba(13, 15, 14, 0.5)',
} as const;

/** Text-on-fill pairs for pills, chips, notices and icon circles. Each has a contrast of 4.5 or more. */
export const hues = {
  accent: { ink: color.accent, fill: color.accentTint },
  amber: { ink: '#92400E', fill: '#FEF3C7' },
  blue: { ink: '#1D4ED8', fill: '#DBEAFE' },
  green: { ink: '#166534', fill: '#DCFCE7' },
  red: { ink: '#B91C1C', fill: '#FEE2E2' },
  violet: { ink: '#6D28D9', fill: '#EDE9FE' },
  sky: { ink: '#0369A1', fill: '#E0F2FE' },
  grey: { ink: '#4B5563', fill: '#F3F4F6' },
} as const;

export type Hue = keyof typeof hues;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 8, card: 14 } as const;

export const radius = { input: 8, button: 10, card: 14, sheet: 22, round: 999 } as const;

export const size = {
  touch: 44,
  button: 48,
  largeInput: 52,
  tabBar: 62,
  tabBarInset: 14,
  column: 680,
} as const;

export const shadow = {
  card: '0 2px 6px rgba(0, 0, 0, 0.04)',
  fade: `0 0 20px 24px ${color.page}`,
  floating: '0 6px 16px rgba(0, 0, 0, 0.24)',
} as const;

/**
 * A font size or line height that follows the user's text-size setting. Phones scale points by themselves;
 * browsers scale only rem, which react-native-web accepts though React Native's types do not.
 */
export function textLength(points: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}

function typeStyle(
  points: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  maxScale?: number,
): TextStyle {
  return { fontSize: textLength(points, maxScale), lineHeight: textLength(line, maxScale), fontWeight };
}

/** Text in the bars grows only this far, as in the platforms' own bars, so that content keeps the screen. */
export const maxTextScale = { barTitle: 1.25, barDetail: 1.25, badge: 1.3, tab: 1 } as const;

export const typeScale = {
  hero: { ...typeStyle(36, 42, '800'), letterSpacing: -0.5 },
  heading: { ...typeStyle(26, 32, '800'), letterSpacing: -0.4 },
  reference: typeStyle(18, 24, '900'),
  title: typeStyle(16, 22, '800'),
  cardTitle: typeStyle(15, 20, '800'),
  // Safari on iPhone zooms the page when a field's text is under 16.
  input: { fontSize: textLength(16), fontWeight: '500' },
  body: typeStyle(14, 20, '500'),
  strong: typeStyle(14, 20, '700'),
  label: typeStyle(12, 16, '700'),
  meta: typeStyle(12, 16, '600'),
  caps: { ...typeStyle(12, 16, '800'), letterSpacing: 0.8, textTransform: 'uppercase' },
  pill: typeStyle(11, 14, '800'),
  barTitle: {
    ...typeStyle(15, 20, '900', maxTextScale.barTitle),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  barDetail: typeStyle(12, 16, '600', maxTextScale.barDetail),
  badge: typeStyle(10, 13, '800', maxTextScale.badge),
  tab: typeStyle(10, 13, '600', maxTextScale.tab),
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
