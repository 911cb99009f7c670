import type { EntitlementService } from '@/services/entitlement/EntitlementService';

type StoreCondition =
  | 'expired'
  | 'grace-period'
  | 'renewal-off'
  | 'on-hold'
  | 'paused'
  | 'refunded'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'reinstalled'
  | 'error';

interface EntitlementHarness {
  /** Starts with an account that has never subscribed. */
  service: EntitlementService;
  /** Puts the app store behind `service` into `condition`. */
  setCondition: (condition: StoreCondition) => void;
}

async function getFirstProductId(service: EntitlementService): Promise<string> {
  const [offer] = await service.getOffers();
  if (!offer) throw new Error('getOffers resolved to an empty array');
  return offer.productId;
}

/** Declares the tests that every binding of `EntitlementService` must pass. */
export function describeEntitlementServiceContract(createHarness: () => EntitlementHarness): void {
  describe('EntitlementService contract', () => {
    it('gives every offer a title and a formatted price', async () => {
      const offers = await createHarness().service.getOffers();

      expect(offers).not.toEqual([]);
      expect(offers.filter(({ title, price }) => title === '' || price === '')).toEqual([]);
    });

    it('reports free for an account that never subscribed', async () => {
      const { currentEntitlement } = createHarness().service;

      expect(await currentEntitlement()).toEqual({ pro: false, expiresAt: null });
    });

    it('resolves to free when there is nothing to restore', async () => {
      const { restore } = createHarness().service;

      expect(await restore()).toEqual({ pro: false, expiresAt: null });
    });

    it('resolves a purchase to Pro with a UTC expiry', async () => {
      const { service } = createHarness();
      const { subscribe } = service;

      const result = await subscribe(await getFirstProductId(service));

      expect(result).toMatchObject({ purchaseStatus: 'purchased', pro: true });
      expect(result.expiresAt).toMatch(/^\d{4}-\d{2}-\d{2}T[\d:.]{12}Z$/);
    });

    it('reports Pro after a purchase', async () => {
      const { service } = createHarness();
      await service.subscribe(await getFirstProductId(service));

      expect(await service.currentEntitlement()).toMatchObject({ pro: true });
    });

    it('restores a purchase after a reinstall', async () => {
      const { service, setCondition } = createHarness();
      await service.subscribe(await getFirstProductId(service));
      setCondition('reinstalled');

      expect(await service.restore()).toMatchObject({ pro: true });
      expect(await service.currentEntitlement()).toMatchObject({ pro: true });
    });

    it.each(['pending', 'cancelled', 'failed'] as const)(
      'resolves a %s purchase without granting Pro',
      async purchaseStatus => {
        const { service, setCondition } = createHarness();
        setCondition(purchaseStatus);

        const result = await service.subscribe(await getFirstProductId(service));

        expect(result).toEqual({ purchaseStatus, pro: false, expiresAt: null });
      }
    );

    it.each([
      ['renewal-off', true],
      ['grace-period', true],
      ['expired', false],
      ['on-hold', false],
      ['paused', false],
      ['refunded', false],
    ] as const)('reports condition %s as pro: %s', async (condition, pro) => {
      const { service, setCondition } = createHarness();
      setCondition(condition);

      expect(await service.currentEntitlement()).toMatchObject({ pro });
    });

    it.each(['getOffers', 'subscribe', 'restore', 'currentEntitlement'] as const)(
      'rejects %s when the app store is unreachable',
      async methodName => {
        const { service, setCondition } = createHarness();
        const productId = await getFirstProductId(service);
        setCondition('error');

        await expect(service[methodName](productId)).rejects.toThrow();
      }
    );
  });
}
