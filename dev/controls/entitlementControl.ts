import { z } from 'zod';

import { ENTITLEMENT_MODES, type FakeEntitlementService } from '../entitlement.fake';

import type { DevControl } from './DevControl';

export function createEntitlementControl(fake: FakeEntitlementService): DevControl {
  return {
    name: 'entitlement',
    values: ENTITLEMENT_MODES,
    applyValue: value => fake.setMode(z.enum(ENTITLEMENT_MODES).parse(value)),
  };
}
