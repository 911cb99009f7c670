import { BACKGROUND_GRADIENT, COLORS, TEXT_COLORS } from '..';

const MINIMUM_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseColor(color: string): { channels: number[]; alpha: number } {
  const values = color.startsWith('#')
    ? (color.match(/\w\w/g) ?? []).map(hex => parseInt(hex, 16))
    : (color.match(/[\d.]+/g) ?? []).map(Number);
  return { channels: values.slice(0, 3), alpha: values[3] ?? 1 };
}

/** Returns the WCAG relative luminance of `layers`, painted bottom first. */
function calculateLuminance(layers: readonly string[]): number {
  return LUMINANCE_WEIGHTS.reduce((luminance, weight, index) => {
    const channel =
      layers
        .map(parseColor)
        .reduce(
          (below, { channels, alpha }) => below * (1 - alpha) + (channels[index] ?? 0) * alpha,
          0
        ) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function calculateContrast(textColor: string, layers: readonly string[]): number {
  const luminances = [calculateLuminance([textColor]), calculateLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [...BACKGROUND_GRADIENT.colors, COLORS.surface].flatMap(base => [
  [base],
  [base, COLORS.card],
]);
const CONTROL_SURFACES = SURFACES.map(layers => [...layers, COLORS.control]);

const PAIRS = [
  { tones: ['primary', 'secondary', 'accent', 'error', 'warning'] as const, surfaces: SURFACES },
  { tones: ['primary', 'secondary'] as const, surfaces: CONTROL_SURFACES },
  { tones: ['onAccent'] as const, surfaces: [[COLORS.accent], [COLORS.amber], [COLORS.rose]] },
].flatMap(({ tones, surfaces }) =>
  tones.flatMap(tone => surfaces.map(layers => ({ tone, layers })))
);

describe('theme contrast', () => {
  it('calculates 21 for white on black', () => {
    expect(calculateContrast('#FFFFFF', ['#000000'])).toBeCloseTo(21);
  });

  it.each(PAIRS)('is at least 4.5 for $tone text on $layers', ({ tone, layers }) => {
    expect(calculateContrast(TEXT_COLORS[tone], layers)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
  });
});
