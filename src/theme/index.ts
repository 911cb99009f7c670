export { BACKGROUND_GRADIENT, COLORS, TEXT_COLORS, type TextTone } from './colors';
export { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from './layout';
export {
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from './typography';
