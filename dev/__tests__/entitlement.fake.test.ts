import { describeEntitlementServiceContract } from '@tests/contracts/entitlementServiceContract';

import { createFakeEntitlementService } from '../entitlement.fake';
import { createFakeServices } from '../services.fake';

describeEntitlementServiceContract(() => {
  const { entitlement } = createFakeServices();
  return { service: entitlement, setCondition: entitlement.setMode };
});

it('remembers a purchase in accountStorage across processes', async () => {
  const { clock, storage } = createFakeServices();
  await createFakeEntitlementService(clock, storage).subscribe('pro.monthly');

  const entitlement = await createFakeEntitlementService(clock, storage).currentEntitlement();

  expect(entitlement).toEqual({ pro: true, expiresAt: '2027-02-08T09:00:00.000Z' });
});
