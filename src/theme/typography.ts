import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` on a font loaded at runtime. */
export const FONT_FAMILIES = {
  title: 'Raleway-Bold',
  regular: 'DMSans-Regular',
  medium: 'DMSans-Medium',
  bold: 'DMSans-Bold',
} as const;

/** Android's largest text size. iOS goes on to 3.6, where one word is wider than a small phone. */
export const MAX_FONT_SCALE = 2;

/** For text that cannot wrap or scroll away: the calendar grid, toasts and pinned controls. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export const TEXT_STYLES = {
  largeTitle: {
    fontFamily: FONT_FAMILIES.title,
    fontSize: 28,
    lineHeight: 34,
    fontVariant: ['lining-nums'],
  },
  title: {
    fontFamily: FONT_FAMILIES.title,
    fontSize: 20,
    lineHeight: 26,
    fontVariant: ['lining-nums'],
  },
  metric: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  strongLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
