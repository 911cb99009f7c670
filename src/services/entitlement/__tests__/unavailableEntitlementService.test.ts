import { createUnavailableEntitlementService } from '../unavailableEntitlementService';

describe('createUnavailableEntitlementService', () => {
  it('has no offers', async () => {
    expect(await createUnavailableEntitlementService().getOffers()).toEqual([]);
  });

  it.each(['subscribe', 'restore', 'currentEntitlement'] as const)(
    'does not grant Pro from %s',
    async methodName => {
      const service = createUnavailableEntitlementService();

      expect(await service[methodName]('pro.yearly')).toMatchObject({ pro: false });
    }
  );
});
