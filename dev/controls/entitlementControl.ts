import type { createFakeEntitlementService } from '../entitlement.fake';

import type { DevControl } from './DevControl';

export const createEntitlementControl: (
  fake: ReturnType<typeof createFakeEntitlementService>
) => DevControl = () => ({ name: 'entitlement', values: [], applyValue: () => undefined });
