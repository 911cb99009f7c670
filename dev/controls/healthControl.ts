import { z } from 'zod';

import { HEALTH_MODES, type FakeHealthSource } from '../health.fake';

import type { DevControl } from './DevControl';

export function createHealthControl(fake: FakeHealthSource): DevControl {
  return {
    name: 'health',
    values: HEALTH_MODES,
    applyValue: value => fake.setMode(z.enum(HEALTH_MODES).parse(value)),
  };
}
