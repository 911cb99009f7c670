import type React from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLORS } from '@/theme';

import { ChartLine } from './ChartLayers';

const GRID_PATH = 'M0 10 H300 M0 50 H300 M0 90 H300 M0 130 H300';
const MARKER_PATH = 'M150 10 V130';
/** A level sine wave, which cannot be mistaken for recorded data or a trend. */
const WAVE_PATH = 'M10 70 Q45 10 80 70 T150 70 T220 70 T290 70';

/** A drawing of a chart, without values or dates. */
export const ChartIllustration: React.FC = () => (
  <Svg width="100%" height={140} viewBox="0 0 300 140">
    <Path d={GRID_PATH} stroke={COLORS.controlBorder} />
    <Path d={MARKER_PATH} stroke={COLORS.amber} strokeWidth={2} strokeDasharray="3 4" />
    <ChartLine path={WAVE_PATH} />
  </Svg>
);
