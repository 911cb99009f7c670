import type { createFakeHealthSource } from '../health.fake';

import type { DevControl } from './DevControl';

export const createHealthControl: (
  fake: ReturnType<typeof createFakeHealthSource>
) => DevControl = () => ({ name: 'health', values: [], applyValue: () => undefined });
