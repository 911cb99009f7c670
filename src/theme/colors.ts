export const COLORS = {
  background: '#2B216C',
  card: 'rgba(74, 78, 138, 0.5)',
  cardBorder: 'rgba(255, 255, 255, 0.15)',
  /** The tab bar, pinned footers, sheets and toasts. */
  surface: '#1C1850',
  scrim: 'rgba(0, 0, 0, 0.75)',
  control: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.5)',
  disc: 'rgba(255, 255, 255, 0.14)',
  accent: '#33DDA0',
  onAccent: '#0D3D3A',
  text: '#FFFFFF',
  secondaryText: '#DFDFDF',
  error: '#FFC2C2',
  amber: '#FFD147',
  lavender: '#B8C1F5',
  rose: '#FFB3C7',
  sky: '#8FDDF0',
} as const;

export const TEXT_COLORS = {
  primary: COLORS.text,
  secondary: COLORS.secondaryText,
  accent: COLORS.accent,
  onAccent: COLORS.onAccent,
  error: COLORS.error,
  warning: COLORS.amber,
} as const;

export type TextTone = keyof typeof TEXT_COLORS;

export const BACKGROUND_GRADIENT = {
  colors: [COLORS.background, '#2C4775', '#125442'],
  locations: [0.2, 0.4, 0.8],
  start: { x: 0.2, y: 0.4 },
  end: { x: 0.5, y: 1 },
} as const;
